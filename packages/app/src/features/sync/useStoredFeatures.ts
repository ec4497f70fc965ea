import type { Feature } from '@wildland/core/model/feature';
import { featureCollection, getMapPartition } from '../../data/collections';
import { useDocuments } from '../../runtime/useDocuments';
import { useCurrentIncident } from '../incidents/useIncidents';

/** The features of the open map, including deleted ones; undefined while loading. */
export function useStoredFeatures(): Feature[] | undefined {
  const incident = useCurrentIncident();
  const features = useDocuments(featureCollection, getMapPartition(incident?.id ?? null));
  return incident === undefined ? undefined : features;
}

/** Null when the open map has no such feature, not even a deleted one; undefined while loading. */
export function useStoredFeature(featureId: string): Feature | null | undefined {
  const features = useStoredFeatures();
  return features && (features.find(({ id }) => id === featureId) ?? null);
}
