import type { Position } from '../model/geometry';

const THOUSANDTHS_PER_DEGREE = 60_000;

// Rounding before splitting keeps the minutes from rounding up to 60.000.
function formatAngle(angleDeg: number): string {
  const minuteThousandths = Math.round(Math.abs(angleDeg) * THOUSANDTHS_PER_DEGREE);
  const degrees = Math.floor(minuteThousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = (minuteThousandths % THOUSANDTHS_PER_DEGREE) / 1000;
  return `${degrees}° ${minutes.toFixed(3).padStart(6, '0')}′`;
}

/** Degrees and decimal minutes, the aviation standard: ["N 37° 44.212′", "W 119° 30.871′"]. */
export function formatDegreesMinutes([lon, lat]: Position): [latitude: string, longitude: string] {
  return [
    `${lat < 0 ? 'S' : 'N'} ${formatAngle(lat)}`,
    `${lon < 0 ? 'W' : 'E'} ${formatAngle(lon)}`,
  ];
}
