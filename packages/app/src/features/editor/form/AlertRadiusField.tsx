import {
  ALERT_RADIUS_UNITS,
  type FeatureFormOutput,
  type FeatureFormValues,
} from '@wildland/core/editing/featureForm';
import type { UnitSystem } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip } from '../../../ui/Chip';
import { FormTextField } from '../../../ui/FormTextField';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { listAlertPresets } from '../alertPresets';

interface AlertRadiusFieldProps {
  control: Control<FeatureFormValues, unknown, FeatureFormOutput>;
  unitSystem: UnitSystem;
  isPolygon: boolean;
  disabled: boolean;
}

export function AlertRadiusField({
  control,
  unitSystem,
  isPolygon,
  disabled,
}: AlertRadiusFieldProps): ReactNode {
  const { field } = useController({ control, name: 'alertRadius' });
  const unit = ALERT_RADIUS_UNITS[unitSystem];
  const presets = listAlertPresets(unitSystem, isPolygon).map(({ label, radius }) => ({
    label,
    text: String(radius ?? ''),
  }));
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="alertRadius"
        label="Alert radius"
        placeholder="No alert"
        hint="Alerts anyone on this map who comes this close."
        inputMode="numeric"
        maxLength={7}
        readOnly={disabled}
        trailing={
          <Text color="textMuted" style={{ paddingRight: SPACING.sm }}>
            {unit}
          </Text>
        }
      />
      <Row gap="sm" wrap>
        {presets.map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            isSelected={field.value === text}
            disabled={disabled}
            onPress={() => field.onChange(text)}
          />
        ))}
      </Row>
    </Column>
  );
}
