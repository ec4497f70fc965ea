import { getNearestPoint } from '../geo/nearestPoint';
import { getDistanceM } from '../geo/sphere';
import type { Feature } from '../model/feature';
import type { Position } from '../model/geometry';
import { findFeatureSymbol } from '../symbols/symbolCatalog';

const AIR_SYMBOL_CODES = ['helispot', 'helibase', 'unimproved-landing-area'];
const GROUND_SYMBOL_CODES = ['drop-point'];
const MAX_SITE_COUNT_PER_GROUP = 2;

interface EvacuationSite {
  feature: Feature;
  position: Position;
  distanceM: number;
}

/** The landing sites nearest to `origin`, followed by the nearest drop points. */
export function findEvacuationSites(features: Feature[], origin: Position): EvacuationSite[] {
  return [AIR_SYMBOL_CODES, GROUND_SYMBOL_CODES].flatMap((symbolCodes) =>
    features
      .filter((feature) => symbolCodes.includes(findFeatureSymbol(feature)?.code ?? ''))
      .map((feature) => {
        const position = getNearestPoint(feature.geometry, origin);
        return { feature, position, distanceM: getDistanceM(origin, position) };
      })
      .sort((a, b) => a.distanceM - b.distanceM)
      .slice(0, MAX_SITE_COUNT_PER_GROUP),
  );
}
