import { getBoundsCenter } from '../geo/bounds';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/sphere';
import type { Bounds } from '../model/geometry';
import { formatNumber } from '../units/quantities';
import { listMultiples, type Grid, type GridLine } from './gridLine';

const MAX_SPACING_DEG = 30;
const WHOLE_DEGREE_SPACINGS = [1, 2, 5, 10];
const DECIMAL_SPACINGS_DEG = [0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5];
const MINUTE_SPACINGS_DEG = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 30].map((minutes) => minutes / 60);

function formatMinutesLabel(angleDeg: number, hemispheres: 'NS' | 'EW'): string {
  const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(2));
  const minutes = totalMinutes % 60;
  const paddedMinutes = `${minutes < 10 ? '0' : ''}${formatNumber(minutes, 2)}`;
  return `${hemispheres.charAt(angleDeg < 0 ? 1 : 0)} ${Math.floor(totalMinutes / 60)}° ${paddedMinutes}′`;
}

function formatDegreesLabel(angleDeg: number): string {
  return `${formatNumber(angleDeg, 4)}°`;
}

/** Meridians and parallels at a round interval of degrees (`dd`) or minutes (`ddm`). */
export function buildGraticule(bounds: Bounds, format: 'dd' | 'ddm', minSpacingM: number): Grid {
  const [west, south, east, north] = bounds;
  const latitudeScale = Math.cos(getBoundsCenter(bounds)[1] * RADIANS_PER_DEGREE);
  const minSpacingDeg = minSpacingM / (METERS_PER_DEGREE * latitudeScale);
  const spacingDeg =
    [
      ...(format === 'dd' ? DECIMAL_SPACINGS_DEG : MINUTE_SPACINGS_DEG),
      ...WHOLE_DEGREE_SPACINGS,
    ].find((candidateDeg) => candidateDeg >= minSpacingDeg) ?? MAX_SPACING_DEG;

  const formatLabel = format === 'dd' ? formatDegreesLabel : formatMinutesLabel;
  const meridians = listMultiples(west, east, spacingDeg).map((lon): GridLine => ({
    kind: 'vertical',
    label: formatLabel(lon, 'EW'),
    path: [
      [lon, south],
      [lon, north],
    ],
  }));
  const parallels = listMultiples(south, north, spacingDeg).map((lat): GridLine => ({
    kind: 'horizontal',
    label: formatLabel(lat, 'NS'),
    path: [
      [west, lat],
      [east, lat],
    ],
  }));
  const isInMinutes = format === 'ddm' && spacingDeg < 1;
  return {
    lines: [...meridians, ...parallels],
    spacingLabel: isInMinutes
      ? `${formatNumber(spacingDeg * 60, 2)}′`
      : formatDegreesLabel(spacingDeg),
  };
}
