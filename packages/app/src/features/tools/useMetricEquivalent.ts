import { formatNumber, METERS_PER_FOOT } from '@wildland/core/units/quantities';
import { useSettingValue } from '../../runtime/useSetting';
import { unitSystemSetting } from '../settings/displaySettings';

const MAX_FRACTIONAL_LENGTH_M = 10;

/**
 * The calculators work in feet. Returns a function that formats such a length in meters for a user
 * of metric units, and otherwise returns undefined.
 */
export function useMetricEquivalent(): (lengthFt?: number | null) => string | undefined {
  const isMetric = useSettingValue(unitSystemSetting) === 'metric';
  return (lengthFt) => {
    if (!isMetric || !lengthFt) return undefined;
    const lengthM = lengthFt * METERS_PER_FOOT;
    return `${formatNumber(lengthM, lengthM < MAX_FRACTIONAL_LENGTH_M ? 1 : 0)} m`;
  };
}
