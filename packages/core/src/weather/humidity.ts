import type { Position } from '../model/geometry';
import { createFailure, createSuccess, type Result } from '../result';

const HECTOPASCALS_PER_INCH_OF_MERCURY = 33.8639;

/** The elevation bands of the psychrometric tables in NWCG PMS 437. */
const PRESSURE_BANDS = [
  { pressureInHg: 30, maxElevationFt: 500, maxAlaskaElevationFt: 300 },
  { pressureInHg: 29, maxElevationFt: 1900, maxAlaskaElevationFt: 1700 },
  { pressureInHg: 27, maxElevationFt: 3900, maxAlaskaElevationFt: 3600 },
  { pressureInHg: 25, maxElevationFt: 6100, maxAlaskaElevationFt: 5700 },
  { pressureInHg: 23, maxElevationFt: 8500, maxAlaskaElevationFt: 7900 },
  { pressureInHg: 21, maxElevationFt: 11_000, maxAlaskaElevationFt: Infinity },
];

interface PsychrometerReading {
  dryBulbF: number;
  wetBulbF: number;
  pressureInHg: number;
}

/** Whole numbers, as the tables print them. */
interface Humidity {
  humidityPercent: number;
  dewPointF: number;
}

/** A bounding box, which includes the adjacent part of Canada. */
export function isInAlaska([lon, lat]: Position): boolean {
  return lat > 51 && lon < -129.9;
}

/** Undefined above the highest band. */
export function findPressureInHg(elevationFt: number, isAlaska: boolean): number | undefined {
  return PRESSURE_BANDS.find(
    (band) => elevationFt <= (isAlaska ? band.maxAlaskaElevationFt : band.maxElevationFt),
  )?.pressureInHg;
}

function convertToCelsius(temperatureF: number): number {
  return (temperatureF - 32) / 1.8;
}

/** Bolton 1980. */
function getSaturationPressureHpa(temperatureC: number): number {
  return 6.112 * Math.exp((17.67 * temperatureC) / (temperatureC + 243.5));
}

/** The inverse of `getSaturationPressureHpa`. */
function getDewPointC(vaporPressureHpa: number): number {
  const logRatio = Math.log(vaporPressureHpa / 6.112);
  return (243.5 * logRatio) / (17.67 - logRatio);
}

/** Ferrel's psychrometer equation, for a wick that is not frozen. */
export function computeHumidity({
  dryBulbF,
  wetBulbF,
  pressureInHg,
}: PsychrometerReading): Result<Humidity, 'wetBulbAboveDryBulb' | 'wetBulbTooLow'> {
  if (wetBulbF > dryBulbF) return createFailure('wetBulbAboveDryBulb');
  const dryBulbC = convertToCelsius(dryBulbF);
  const wetBulbC = convertToCelsius(wetBulbF);
  const pressureHpa = pressureInHg * HECTOPASCALS_PER_INCH_OF_MERCURY;
  const vaporPressureHpa =
    getSaturationPressureHpa(wetBulbC) -
    0.00066 * (1 + 0.00115 * wetBulbC) * pressureHpa * (dryBulbC - wetBulbC);
  if (vaporPressureHpa <= 0) return createFailure('wetBulbTooLow');
  return createSuccess({
    humidityPercent: Math.round((100 * vaporPressureHpa) / getSaturationPressureHpa(dryBulbC)),
    dewPointF: Math.round(getDewPointC(vaporPressureHpa) * 1.8 + 32),
  });
}
