import { useCallback, useState, useSyncExternalStore } from 'react';
import type { Collection } from '../data/database/collection';
import { useRuntime } from './useRuntime';

/** Observes a collection or one partition; undefined while loading. A failed read is thrown. */
export function useDocuments<Document>(
  collection: Collection<Document>,
  partition?: string,
): Document[] | undefined {
  const { documents } = useRuntime();
  const [readError, setReadError] = useState<Error | null>(null);
  if (readError) throw readError;

  const subscribeToQuery = useCallback(
    (onChange: () => void) => {
      const subscription = documents.openLiveQuery(collection, partition).then(
        (query) => {
          onChange();
          return query.subscribe(onChange);
        },
        (error: unknown) => {
          setReadError(new Error(`Reading collection ${collection.name} failed`, { cause: error }));
          return null;
        },
      );
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },
    [documents, collection, partition],
  );
  return useSyncExternalStore(subscribeToQuery, () =>
    documents.findLiveQuery(collection, partition)?.getDocuments(),
  );
}
