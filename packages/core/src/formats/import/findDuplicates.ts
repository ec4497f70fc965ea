import type { FeatureFields } from '../../model/feature';
import { getPaths, type Position } from '../../model/geometry';
import { mapItems, runSubtask, type Task } from '../../time/task';
import { orientGeometry } from '../ringOrientation';

const MICRODEGREES_PER_DEGREE = 1e6;

function getPathKey(path: Position[]): string {
  const roundDeg = (valueDeg: number): number => Math.round(valueDeg * MICRODEGREES_PER_DEGREE);
  return path.map((position) => `${roundDeg(position[0])} ${roundDeg(position[1])}`).join();
}

/** Ignores precision and ring direction, in which the formats of one map differ. */
function getContentKey({ geometry, name, notes }: FeatureFields): string {
  const pathKeys = getPaths(orientGeometry(geometry)).map(getPathKey);
  return [geometry.type, pathKeys.join(';'), name, notes.trim()].join('\n');
}

/**
 * The `features` that have the geometry, name, notes and symbol of one of `existingFeatures`. One
 * without a symbol matches any, because the user may have given it one in an earlier import.
 */
export function* findDuplicates(
  features: readonly FeatureFields[],
  existingFeatures: readonly FeatureFields[],
): Task<Set<FeatureFields>> {
  if (existingFeatures.length === 0) return new Set();
  const symbolCodesByKey = new Map<string, Set<string | null>>();
  for (const [index, feature] of existingFeatures.entries()) {
    const key = getContentKey(feature);
    const symbolCodes = symbolCodesByKey.get(key) ?? new Set<string | null>([null]);
    symbolCodesByKey.set(key, symbolCodes.add(feature.symbolCode));
    yield (0.5 * index) / existingFeatures.length;
  }
  const matches = mapItems(features, (feature) =>
    symbolCodesByKey.get(getContentKey(feature))?.has(feature.symbolCode),
  );
  const isDuplicate = yield* runSubtask(matches, 0.5, 1);
  return new Set(features.filter((_feature, index) => isDuplicate[index]));
}
