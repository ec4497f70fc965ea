import { expandBounds } from '../alerts/boundsIndex';
import { getFeatureKind, type FeatureKind, type NewFeature } from '../model/feature';
import type { Geometry, Position } from '../model/geometry';
import { getBounds } from './bounds';
import { containsPosition, getNearestPoint } from './nearestPoint';
import { getDistanceM } from './sphere';

// Smaller targets rank first, because a larger one can be pressed elsewhere.
const RANK_BY_KIND: Record<FeatureKind, number> = { waypoint: 0, symbol: 0, line: 1, polygon: 2 };

function isNearBounds(geometry: Geometry, [lon, lat]: Position, toleranceM: number): boolean {
  const [west, south, east, north] = expandBounds(getBounds(geometry), toleranceM);
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/**
 * The features within `toleranceM` of `position`, best match first. The inside of a polygon counts
 * only where there are none, so that a symbol within a perimeter is not an ambiguous target.
 */
export function findFeaturesAt<Candidate extends NewFeature>(
  features: Candidate[],
  position: Position,
  toleranceM: number,
): Candidate[] {
  const candidates = features
    .filter((feature) => isNearBounds(feature.geometry, position, toleranceM))
    .map((feature) => ({
      feature,
      rank: RANK_BY_KIND[getFeatureKind(feature)],
      distanceM: getDistanceM(position, getNearestPoint(feature.geometry, position)),
    }))
    .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM);
  const directHits = candidates.filter(({ distanceM }) => distanceM <= toleranceM);
  const hits =
    directHits.length > 0
      ? directHits
      : candidates.filter(({ feature }) => containsPosition(feature.geometry, position));
  return hits.map(({ feature }) => feature);
}
