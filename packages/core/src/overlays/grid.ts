import type { CoordinateFormat } from '../coordinates/formatCoordinates';
import type { Bounds } from '../model/geometry';
import { buildGraticule } from './graticule';
import type { Grid } from './gridLine';
import { buildUtmGrid } from './utmGrid';

/** The labeled grid of `format` within `bounds`, with lines at least `minSpacingM` apart. */
export function buildGrid(bounds: Bounds, format: CoordinateFormat, minSpacingM: number): Grid {
  return format === 'utm' || format === 'usng'
    ? buildUtmGrid(bounds, format, minSpacingM)
    : buildGraticule(bounds, format, minSpacingM);
}
