import {
  CORRECTION_PERIOD_START_HOURS,
  FUEL_MOISTURE_CORRECTIONS,
  REFERENCE_FUEL_MOISTURE,
  RELATIVE_ELEVATIONS,
  type CorrectionRow,
} from './fuelMoistureTables';
import { IGNITION_MOISTURE_PERCENTS, PROBABILITY_OF_IGNITION } from './ignitionTable';

// Each lookup takes whole numbers, and returns undefined for input that its table does not cover.

const HUMIDITY_COLUMN_WIDTH_PERCENT = 5;
const PERIOD_LENGTH_HOURS = 2;
const MAX_GENTLE_SLOPE_PERCENT = 30;
/** IRPG p. 45. */
const NIGHT_CORRECTION_PERCENT = 5;

export type Aspect = CorrectionRow[0];

export interface FuelSite {
  /** January is 1. */
  month: number;
  /** The local hour, from 0 to 23. */
  hour: number;
  shading: keyof typeof PROBABILITY_OF_IGNITION;
  relativeElevation: (typeof RELATIVE_ELEVATIONS)[number];
  /** Null when unknown, as is `slopePercent`. Neither is needed at night. */
  aspect: Aspect | null;
  slopePercent: number | null;
}

/** Rows are labeled "70-89" or "110+". Where table A prints 109 twice, the first row applies. */
function findTemperatureRow(rows: [string, number[]][], dryBulbF: number): number[] | undefined {
  return rows.find(([rangeF]) => {
    const [minF = 0, maxF = Infinity] = rangeF.split('-').map((limit) => parseInt(limit, 10));
    return dryBulbF >= minF && dryBulbF <= maxF;
  })?.[1];
}

/** The first hour of the tables' period that contains `hour`; undefined at night. */
export function findPeriodStartHour(hour: number): number | undefined {
  return CORRECTION_PERIOD_START_HOURS.find(
    (startHour) => hour >= startHour && hour < startHour + PERIOD_LENGTH_HOURS,
  );
}

export function findReferenceMoisturePercent(
  dryBulbF: number,
  humidityPercent: number,
): number | undefined {
  const columnIndex = Math.floor(humidityPercent / HUMIDITY_COLUMN_WIDTH_PERCENT);
  return findTemperatureRow(REFERENCE_FUEL_MOISTURE, dryBulbF)?.[columnIndex];
}

export function findMoistureCorrectionPercent(site: FuelSite): number | undefined {
  const startHour = findPeriodStartHour(site.hour);
  if (startHour === undefined) return NIGHT_CORRECTION_PERCENT;
  if (site.slopePercent === null) return undefined;

  const slopeClass = site.slopePercent <= MAX_GENTLE_SLOPE_PERCENT ? '0-30%' : '31%+';
  const table = Object.values(FUEL_MOISTURE_CORRECTIONS).find(({ months }) =>
    months.includes(site.month),
  );
  const [, , corrections] =
    table?.[site.shading].find(
      ([aspect, slope]) => aspect === site.aspect && (slope === slopeClass || slope === 'All'),
    ) ?? [];
  const columnIndex =
    CORRECTION_PERIOD_START_HOURS.indexOf(startHour) * RELATIVE_ELEVATIONS.length +
    RELATIVE_ELEVATIONS.indexOf(site.relativeElevation);
  return corrections?.[columnIndex];
}

export function findIgnitionPercent(
  dryBulbF: number,
  fuelMoisturePercent: number,
  shading: FuelSite['shading'],
): number | undefined {
  const columnIndex = IGNITION_MOISTURE_PERCENTS.indexOf(fuelMoisturePercent);
  return findTemperatureRow(PROBABILITY_OF_IGNITION[shading], dryBulbF)?.[columnIndex];
}
