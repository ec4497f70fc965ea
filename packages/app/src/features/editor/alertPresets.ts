import { ALERT_RADIUS_UNITS } from '@wildland/core/editing/featureForm';
import { formatNumber, type UnitSystem } from '@wildland/core/units/quantities';

const PRESET_RADII: Record<UnitSystem, number[]> = { us: [100, 300, 1000], metric: [30, 100, 300] };

interface AlertPreset {
  label: string;
  /** In feet or meters; null for no alert. */
  radius: number | null;
}

/** `radius` is in feet or meters. */
export function formatRadius(radius: number, unitSystem: UnitSystem): string {
  return `${formatNumber(radius)} ${ALERT_RADIUS_UNITS[unitSystem]}`;
}

export function listAlertPresets(unitSystem: UnitSystem, isPolygon: boolean): AlertPreset[] {
  return [
    { label: 'Off', radius: null },
    ...(isPolygon ? [{ label: 'On entry', radius: 0 }] : []),
    ...PRESET_RADII[unitSystem].map((radius) => ({
      label: formatRadius(radius, unitSystem),
      radius,
    })),
  ];
}
