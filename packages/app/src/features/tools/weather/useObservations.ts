import type { Observation } from '@wildland/core/weather/observation';
import { useMemo } from 'react';
import type { Collection } from '../../../data/database/collection';
import { useDocuments } from '../../../runtime/useDocuments';

export const observationCollection: Collection<Observation> = {
  name: 'weatherObservations',
  getId: ({ id }) => id,
};

/** Newest first; undefined while loading. */
export function useObservations(): Observation[] | undefined {
  const observations = useDocuments(observationCollection);
  return useMemo(
    () => observations && [...observations].sort((a, b) => b.timeMs - a.timeMs),
    [observations],
  );
}
