import { valibotResolver } from '@hookform/resolvers/valibot';
import { incidentDetailsSchema, type IncidentDetails } from '@wildland/core/model/incident';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useServices } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { useDiscardGuard } from '../../ui/feedback/useDiscardGuard';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { useOpenMap } from './useIncidents';

interface IncidentFormProps {
  title: string;
  defaultValues: IncidentDetails;
  /** Resolves to the incident's id. */
  saveIncident: (details: IncidentDetails) => Promise<string>;
  /** Shown below the fields. `fillFields` replaces their values. */
  renderSuggestions?: (fillFields: (details: IncidentDetails) => void) => ReactNode;
  children?: ReactNode;
}

export function IncidentForm({
  title,
  defaultValues,
  saveIncident,
  renderSuggestions,
  children,
}: IncidentFormProps): ReactNode {
  const { DateInput } = useServices();
  const { runSave } = useFeedback();
  const openMap = useOpenMap();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: valibotResolver(incidentDetailsSchema),
    defaultValues,
  });
  const allowClose = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (details) => {
    const incidentId = await saveIncident(details);
    allowClose();
    openMap(incidentId);
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={() => runSave(submitForm)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('number')}
      />
      <FormTextField
        control={control}
        name="number"
        label="Incident number"
        hint="Optional, such as CA-SNF-001391"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <Field label="Start date" error={fieldState.error?.message}>
            <DateInput label="Start date" value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      {renderSuggestions?.((details) => reset(details, { keepDefaultValues: true }))}
      {children}
    </Screen>
  );
}
