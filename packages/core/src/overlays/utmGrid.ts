import { clipPolyline } from 'lineclip';
import { convertToSquare } from '../coordinates/usng';
import { convertFromUtm, convertToUtm, getUtmZone, type UtmPosition } from '../coordinates/utm';
import { getBoundsCenter } from '../geo/bounds';
import { intersectBounds } from '../geo/rectangles';
import type { Bounds, Position } from '../model/geometry';
import { formatQuantity, getDistanceQuantity } from '../units/quantities';
import { listMultiples, type Grid, type GridLine } from './gridLine';

const SQUARE_SIZE_M = 100_000;
const SPACINGS_M = [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, SQUARE_SIZE_M];
const ZONE_WIDTH_DEG = 6;
const UTM_BOUNDS: Bounds = [-180, -80, 180, 84];

type UtmFormat = 'utm' | 'usng';
type Axis = 'eastingM' | 'northingM';

/** `bounds` cut at each zone edge and at the equator. */
function splitByZone(bounds: Bounds): Bounds[] {
  return listMultiples(bounds[0] - ZONE_WIDTH_DEG, bounds[2], ZONE_WIDTH_DEG)
    .flatMap((west) => [
      intersectBounds(bounds, [west, 0, west + ZONE_WIDTH_DEG, 90]),
      intersectBounds(bounds, [west, -90, west + ZONE_WIDTH_DEG, 0]),
    ])
    .filter((part): part is Bounds => part !== null && part[0] < part[2] && part[1] < part[3]);
}

function formatLabel(utm: UtmPosition, axis: Axis, format: UtmFormat): string {
  const suffix = axis === 'eastingM' ? 'E' : 'N';
  if (format === 'utm') return `${utm[axis]}${suffix}`;
  const squarePosition = convertToSquare(utm);
  return `${squarePosition.square} ${String(squarePosition[axis]).padStart(5, '0')}${suffix}`;
}

/** Cuts ascending grid values at each 100 km, where the USNG square and so the label changes. */
function splitBySquare(valuesM: number[]): number[][] {
  const starts = new Set(
    valuesM.map((valueM) => Math.floor(valueM / SQUARE_SIZE_M) * SQUARE_SIZE_M),
  );
  return [...starts].map((startM) =>
    valuesM.filter((valueM) => valueM >= startM && valueM <= startM + SQUARE_SIZE_M),
  );
}

/** The lines of one zone's grid, clipped to `bounds`, which lies within that zone. */
function buildZoneLines(bounds: Bounds, format: UtmFormat, spacingM: number): GridLine[] {
  const [west, south, east, north] = bounds;
  const zone = getUtmZone(getBoundsCenter(bounds));
  const corners = [west, east].flatMap((lon) =>
    [south, north].map((lat) => convertToUtm([lon, lat], zone)),
  );

  function listGridValues(axis: Axis): number[] {
    const valuesM = corners.map((corner) => corner[axis]);
    return listMultiples(
      Math.min(...valuesM) - 2 * spacingM,
      Math.max(...valuesM) + 2 * spacingM,
      spacingM,
    );
  }

  function buildLines(axis: Axis, vertices: UtmPosition[]): GridLine[] {
    const [firstVertex] = vertices;
    if (!firstVertex) return [];
    const kind = axis === 'eastingM' ? 'vertical' : 'horizontal';
    const path = vertices.map(convertFromUtm).map(([lon, lat]): [number, number] => [lon, lat]);
    return clipPolyline(path, bounds).map((clippedPath: Position[]) => ({
      kind,
      label: formatLabel(firstVertex, axis, format),
      path: clippedPath,
    }));
  }

  const eastingsM = listGridValues('eastingM');
  const northingsM = listGridValues('northingM');
  const splitLine =
    format === 'usng' ? splitBySquare : (valuesM: number[]): number[][] => [valuesM];
  return [
    ...eastingsM.flatMap((eastingM) =>
      splitLine(northingsM).flatMap((part) =>
        buildLines(
          'eastingM',
          part.map((northingM) => ({ ...zone, eastingM, northingM })),
        ),
      ),
    ),
    ...northingsM.flatMap((northingM) =>
      splitLine(eastingsM).flatMap((part) =>
        buildLines(
          'northingM',
          part.map((eastingM) => ({ ...zone, eastingM, northingM })),
        ),
      ),
    ),
  ];
}

function buildZoneEdges([west, south, east, north]: Bounds): GridLine[] {
  return listMultiples(west, east, ZONE_WIDTH_DEG)
    .filter((lon) => Math.abs(lon) < 180)
    .map((lon) => {
      const { zone } = getUtmZone([lon, 0]);
      return {
        kind: 'zone',
        label: `Zones ${zone - 1} and ${zone}`,
        path: [
          [lon, south],
          [lon, north],
        ],
      };
    });
}

/** Each zone gets its own grid, which ends at the zone's edge. */
export function buildUtmGrid(viewBounds: Bounds, format: UtmFormat, minSpacingM: number): Grid {
  const bounds = intersectBounds(viewBounds, UTM_BOUNDS);
  if (!bounds) return { lines: [], spacingLabel: null };

  const spacingM = SPACINGS_M.find((candidateM) => candidateM >= minSpacingM);
  if (!spacingM) return { lines: buildZoneEdges(bounds), spacingLabel: null };
  return {
    lines: [
      ...buildZoneEdges(bounds),
      ...splitByZone(bounds).flatMap((part) => buildZoneLines(part, format, spacingM)),
    ],
    spacingLabel: formatQuantity(getDistanceQuantity(spacingM, 'metric')),
  };
}
