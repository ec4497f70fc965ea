import type { Feature } from '@wildland/core/model/feature';
import { useMemo } from 'react';
import { featureCollection, getMapPartition } from '../../data/collections';
import { useDocuments } from '../../runtime/useDocuments';

/** The features on one map, without deleted ones; undefined while loading. */
export function useFeatures(incidentId: string | null): Feature[] | undefined {
  const features = useDocuments(featureCollection, getMapPartition(incidentId));
  return useMemo(() => features?.filter((feature) => !feature.deleted), [features]);
}
