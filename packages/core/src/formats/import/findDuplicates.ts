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
function getContentKey({ geometry, name, notes, symbolCode }: FeatureFields): string {
  const pathKeys = getPaths(orientGeometry(geometry)).map(getPathKey);
  return [geometry.type, pathKeys.join(';'), symbolCode, name, notes.trim()].join('\n');
}

/** The `features` that have the geometry, symbol, name and notes of one of `existingFeatures`. */
export function* findDuplicates(
  features: readonly FeatureFields[],
  existingFeatures: readonly FeatureFields[],
): Task<Set<FeatureFields>> {
  if (existingFeatures.length === 0) return new Set();
  const existingKeys = new Set(
    yield* runSubtask(mapItems(existingFeatures, getContentKey), 0, 0.5),
  );
  const matches = mapItems(features, (feature) => existingKeys.has(getContentKey(feature)));
  const isDuplicate = yield* runSubtask(matches, 0.5, 1);
  return new Set(features.filter((_feature, index) => isDuplicate[index]));
}
