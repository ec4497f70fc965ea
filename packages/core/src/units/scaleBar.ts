import { METERS_PER_FOOT, METERS_PER_MILE, type UnitSystem } from './quantities';

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** The longest distance up to `maxDistanceM` that is a round number in `unitSystem`. */
export function getScaleBarDistanceM(maxDistanceM: number, unitSystem: UnitSystem): number {
  if (unitSystem === 'metric') return roundDownToStep(maxDistanceM);
  const unitM = maxDistanceM >= METERS_PER_MILE / 2 ? METERS_PER_MILE : METERS_PER_FOOT;
  return roundDownToStep(maxDistanceM / unitM) * unitM;
}
