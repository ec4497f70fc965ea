import type { NewFeature } from '../../model/feature';
import { getPaths } from '../../model/geometry';
import { mapItems, runSubtask, type Task } from '../../time/task';

const MICRODEGREES_PER_DEGREE = 1e6;

/** Sums rounded coordinates, so that the key survives the reversed rings of another format. */
function getContentKey({ geometry, name = '', notes = '', symbolCode }: NewFeature): string {
  let lonSum = 0;
  let latSum = 0;
  for (const path of getPaths(geometry)) {
    for (const position of path) {
      lonSum += Math.round(position[0] * MICRODEGREES_PER_DEGREE);
      latSum += Math.round(position[1] * MICRODEGREES_PER_DEGREE);
    }
  }
  return [geometry.type, lonSum, latSum, symbolCode, name, notes.trim()].join('\n');
}

/** The `features` that have the geometry, symbol, name and notes of one of `existingFeatures`. */
export function* findDuplicates(
  features: readonly NewFeature[],
  existingFeatures: readonly NewFeature[],
): Task<Set<NewFeature>> {
  if (existingFeatures.length === 0) return new Set();
  const existingKeys = new Set(
    yield* runSubtask(mapItems(existingFeatures, getContentKey), 0, 0.5),
  );
  const matches = mapItems(features, (feature) => existingKeys.has(getContentKey(feature)));
  const isDuplicate = yield* runSubtask(matches, 0.5, 1);
  return new Set(features.filter((_feature, index) => isDuplicate[index]));
}
