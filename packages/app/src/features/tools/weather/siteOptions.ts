import { getCompassPointName } from '@wildland/core/location/compassPointNames';
import { CORRECTION_PERIOD_START_HOURS } from '@wildland/core/weather/fuelMoistureTables';
import { ASPECTS } from '@wildland/core/weather/weatherInput';
import { format } from 'date-fns/format';

export const NIGHT_START_HOUR = 20;

export const ASPECT_OPTIONS = ASPECTS.map((value) => ({
  value,
  label: getCompassPointName(value),
}));

export const SHADING_OPTIONS = [
  { value: 'unshaded', label: 'Unshaded' },
  { value: 'shaded', label: 'Shaded' },
] as const;

export const RELATIVE_ELEVATION_OPTIONS = [
  { value: 'B', label: 'Below you' },
  { value: 'L', label: 'Level with you' },
  { value: 'A', label: 'Above you' },
] as const;

export const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: format(new Date(2000, index), 'MMM'),
}));

function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

export const PERIOD_OPTIONS = [
  ...CORRECTION_PERIOD_START_HOURS.map((hour) => ({
    value: hour,
    label: `${formatHour(hour)}00–${formatHour(hour + 1)}59`,
  })),
  { value: NIGHT_START_HOUR, label: 'Night' },
];

export function getOptionLabel<Value>(
  options: readonly { value: Value; label: string }[],
  value: Value,
): string {
  return options.find((option) => option.value === value)?.label ?? '';
}
