import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { featureCollection } from '../../data/collections';
import { useRuntime } from '../../runtime/useRuntime';
import { useOpenZone } from './useOpenZone';

/** The target of an alert's notification. It opens the feature, or the log if the feature is gone. */
export function AlertRedirect({ featureId }: { featureId: string }): ReactNode {
  const { documents } = useRuntime();
  const openZone = useEffectEvent(useOpenZone());
  const { data: feature, isPending } = useQuery({
    queryKey: ['alertFeature', featureId],
    async queryFn() {
      const storedFeature = await documents.readDocument(featureCollection, featureId);
      return storedFeature && !storedFeature.deleted ? storedFeature : null;
    },
  });

  useEffect(() => {
    if (feature) openZone(feature);
  }, [feature]);

  return !isPending && !feature && <Redirect href="/alerts" />;
}
