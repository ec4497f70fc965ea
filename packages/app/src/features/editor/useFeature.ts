import type { Feature } from '@wildland/core/model/feature';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';

/** Null when the open map has no such feature; undefined while loading. */
export function useFeature(featureId: string): Feature | null | undefined {
  const features = useFeatures(useMapContent().incidentId);
  return features && (features.find(({ id }) => id === featureId) ?? null);
}
