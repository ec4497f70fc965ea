import { getPaths, type Position } from '@wildland/core/model/geometry';
import { DEMO_FEATURES } from './demoFeatures';

/** The vertices of the demo feature named `featureName`. */
export function findDemoRoute(featureName: string): Position[] {
  const feature = DEMO_FEATURES.find(({ name }) => name === featureName);
  if (!feature) throw new Error(`No demo feature is named "${featureName}"`);
  return getPaths(feature.geometry).flat();
}
