import { valibotResolver } from '@hookform/resolvers/valibot';
import { mapTitleSchema } from '@wildland/core/pdf/pdfLabels';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ModalSheet } from '../../ui/ModalSheet';

const formSchema = v.object({ text: mapTitleSchema });

interface MapTitleSheetProps {
  title: string;
  label: string;
  initialText: string;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits the name of a PDF map or the title of a printed one. */
export function MapTitleSheet({
  title,
  label,
  initialText,
  onSave,
  onClose,
}: MapTitleSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { text: initialText },
  });

  function submitForm(): void {
    void handleSubmit(({ text }) => {
      onSave(text);
      onClose();
    })();
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={label}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
