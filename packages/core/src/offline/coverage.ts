import { getBounds, getCombinedBounds } from '../geo/bounds';
import { expandBounds, getBoundsSizeM, intersectBounds, subtractBounds } from '../geo/rectangles';
import type { Bounds, Geometry, Position } from '../model/geometry';
import { REGION_MAX_ZOOMS, type OfflineRegion, type RegionContent } from './offlineRegion';
import { estimateRegionBytes } from './regionTiles';

/** A fire grows, and its access roads lie outside it. */
const MIN_PROPOSAL_MARGIN_M = 3000;
const PROPOSAL_MARGIN_FRACTION = 0.15;
/** A proposal lowers `maxZoom` to stay under this size, which a camp's connection can deliver. */
const MAX_PROPOSAL_BYTES = 500e6;

const EDGE_OFFSET_M = 0.01;

type Shapes = readonly { geometry: Geometry }[];

export type OfflineReadiness =
  | { status: 'no_features' }
  | { status: 'ready' }
  /** Finishing `regions` makes the incident ready. */
  | { status: 'unfinished'; regions: OfflineRegion[] }
  /** `bounds` is an area to download. `regions` are unfinished ones that are needed too. */
  | { status: 'missing'; bounds: Bounds; regions: OfflineRegion[] };

/** The area to download around `features`; null when there are none. */
export function proposeBounds(features: Shapes): Bounds | null {
  const bounds = getCombinedBounds(features);
  if (!bounds) return null;
  const { widthM, heightM } = getBoundsSizeM(bounds);
  const marginM = PROPOSAL_MARGIN_FRACTION * Math.max(widthM, heightM);
  return expandBounds(bounds, Math.max(MIN_PROPOSAL_MARGIN_M, marginM));
}

export function proposeMaxZoom(region: Omit<RegionContent, 'maxZoom'>): RegionContent['maxZoom'] {
  return REGION_MAX_ZOOMS.reduce((proposedZoom, maxZoom) =>
    estimateRegionBytes({ ...region, maxZoom }) <= MAX_PROPOSAL_BYTES ? maxZoom : proposedZoom,
  );
}

function listUncoveredParts(features: Shapes, regions: OfflineRegion[]): Bounds[] {
  const regionBounds = regions.map(({ bounds }) => bounds);
  return features.flatMap(({ geometry }) => subtractBounds(getBounds(geometry), regionBounds));
}

/** Whether a base map and elevation, which every region holds, are stored under all `features`. */
export function getOfflineReadiness(
  features: Shapes,
  allRegions: OfflineRegion[],
): OfflineReadiness {
  if (features.length === 0) return { status: 'no_features' };
  const gaps = listUncoveredParts(
    features,
    allRegions.filter(({ state }) => state === 'ready'),
  );
  if (gaps.length === 0) return { status: 'ready' };

  const keptRegions = allRegions.filter(({ state }) => state !== 'deleting');
  const regions = keptRegions.filter(
    ({ state, bounds }) => state !== 'ready' && gaps.some((gap) => intersectBounds(gap, bounds)),
  );
  const uncoveredFeatures = features.filter(
    (feature) => listUncoveredParts([feature], keptRegions).length > 0,
  );
  const bounds = proposeBounds(uncoveredFeatures);
  return bounds ? { status: 'missing', bounds, regions } : { status: 'unfinished', regions };
}

/** The outline of the union of `regionBounds`, as straight segments. */
export function traceCoverageEdges(regionBounds: Bounds[]): Position[][] {
  // Each side is traced just outside its rectangle, so that sides that two of them share drop out.
  const sides = regionBounds.flatMap((bounds): Bounds[] => {
    const [west, south, east, north] = bounds;
    const [outerWest, outerSouth, outerEast, outerNorth] = expandBounds(bounds, EDGE_OFFSET_M);
    return [
      [outerWest, south, outerWest, north],
      [outerEast, south, outerEast, north],
      [west, outerSouth, east, outerSouth],
      [west, outerNorth, east, outerNorth],
    ];
  });
  return sides
    .flatMap((side) => subtractBounds(side, regionBounds))
    .map(([west, south, east, north]) => [
      [west, south],
      [east, north],
    ]);
}
