import { valibotResolver } from '@hookform/resolvers/valibot';
import { regionNameSchema, type OfflineRegion } from '@wildland/core/offline/offlineRegion';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { FormTextField } from '../../ui/FormTextField';
import { ModalSheet } from '../../ui/ModalSheet';
import { useRegionManager } from './useRegions';

const formSchema = v.object({ name: regionNameSchema });

export function RenameRegionSheet({
  region,
  onClose,
}: {
  region: OfflineRegion;
  onClose: () => void;
}): ReactNode {
  const { store } = useRegionManager();
  const { runSave } = useFeedback();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { name: region.name },
  });

  function submitForm(): void {
    void handleSubmit(({ name }) => {
      runSave(() => store.updateRegion(region.id, { name }));
      onClose();
    })();
  }

  return (
    <ModalSheet
      title="Rename area"
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
