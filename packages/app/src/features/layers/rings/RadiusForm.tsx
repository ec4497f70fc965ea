import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  RADIUS_UNITS,
  radiusFormSchema,
  type RingRadius,
} from '@wildland/core/overlays/ringRadius';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useSettingValue } from '../../../runtime/useSetting';
import { Chip } from '../../../ui/Chip';
import { FormTextField } from '../../../ui/FormTextField';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/layout';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { unitSystemSetting } from '../../settings/displaySettings';

export function RadiusForm({ onAdd }: { onAdd: (radius: RingRadius) => void }): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const isNarrow = useIsNarrowLayout();
  const units = RADIUS_UNITS[unitSystem];
  const { control, handleSubmit, resetField } = useForm({
    resolver: valibotResolver(radiusFormSchema),
    defaultValues: { amount: '', unit: units[0] },
  });
  const { field: unitField } = useController({ control, name: 'unit' });

  function submitForm(): void {
    void handleSubmit((radius) => {
      onAdd(radius);
      resetField('amount');
    })();
  }

  const unitChips = units.map((unit) => (
    <Chip
      key={unit}
      label={unit}
      isSelected={unit === unitField.value}
      onPress={() => unitField.onChange(unit)}
    />
  ));
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="amount"
        label="New ring"
        placeholder="0"
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        trailing={
          <Row gap="xs">
            {!isNarrow && unitChips}
            <IconButton
              label="Add ring"
              icon={Plus}
              variant="plain"
              color="primary"
              onPress={submitForm}
            />
          </Row>
        }
      />
      {isNarrow && <Row gap="sm">{unitChips}</Row>}
    </Column>
  );
}
