import { valibotResolver } from '@hookform/resolvers/valibot';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ModalSheet } from '../../ui/ModalSheet';
import { fileLinkSchema } from './fileLink';
import { useImportController } from './ImportController';

const formSchema = v.object({ url: fileLinkSchema });

export function LinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const controller = useImportController();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { url: '' },
  });
  const submitForm = (): void => void handleSubmit(({ url }) => controller.openLink(url))();

  return (
    <ModalSheet
      title="From a link"
      onClose={onClose}
      footer={<Button label="Download" icon={Download} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="url"
        label="Link"
        placeholder="https://"
        hint="Paste the link to the file itself, not to its folder."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
