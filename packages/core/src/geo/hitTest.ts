import { getFeatureKind, type FeatureKind, type NewFeature } from '../model/feature';
import type { Position } from '../model/geometry';
import { getBounds } from './bounds';
import { containsPosition, getNearestPoint } from './nearestPoint';
import { containsPoint, getSearchBounds, intersectBounds } from './rectangles';
import { getDistanceM } from './sphere';

// Smaller targets rank first, because a larger one can be pressed elsewhere.
const RANK_BY_KIND: Record<FeatureKind, number> = { waypoint: 0, symbol: 0, line: 1, polygon: 2 };

/** The features that have a point or an edge within `toleranceM` of `position`, best match first. */
export function findFeaturesNear<Candidate extends NewFeature>(
  features: Candidate[],
  position: Position,
  toleranceM: number,
): Candidate[] {
  const [lon, lat] = position;
  const searchBounds = getSearchBounds([lon, lat, lon, lat], toleranceM);
  return features
    .filter(({ geometry }) => intersectBounds(getBounds(geometry), searchBounds))
    .map((feature) => ({
      feature,
      rank: RANK_BY_KIND[getFeatureKind(feature)],
      distanceM: getDistanceM(position, getNearestPoint(feature.geometry, position)),
    }))
    .filter(({ distanceM }) => distanceM <= toleranceM)
    .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM)
    .map(({ feature }) => feature);
}

/**
 * The features that a press at `position` means. The inside of a polygon counts only where no
 * feature is near, so that a symbol within a perimeter is not an ambiguous target.
 */
export function findFeaturesAt<Candidate extends NewFeature>(
  features: Candidate[],
  position: Position,
  toleranceM: number,
): Candidate[] {
  const nearFeatures = findFeaturesNear(features, position, toleranceM);
  if (nearFeatures.length > 0) return nearFeatures;
  return features.filter(
    ({ geometry }) =>
      containsPoint(getBounds(geometry), position) && containsPosition(geometry, position),
  );
}
