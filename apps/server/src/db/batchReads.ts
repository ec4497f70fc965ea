import DataLoader from 'dataloader';
import type { Database } from './database';

const MAX_BATCH_SIZE = 50;
const MIN_QUERY_INTERVAL_MS = 5;

/** Starts a query at once when the previous one is not recent, so that only a busy server waits. */
function createQueryScheduler(): (startQuery: () => void) => void {
  let lastStartMs = -Infinity;
  return (startQuery) => {
    const nowMs = performance.now();
    lastStartMs = Math.max(nowMs, lastStartMs + MIN_QUERY_INTERVAL_MS);
    if (lastStartMs === nowMs) setImmediate(startQuery);
    else setTimeout(startQuery, lastStartMs - nowMs);
  };
}

/**
 * Turns `readValues`, which returns one value for each key, into a function that reads one key.
 * Concurrent calls on the same `db` share a query, because one edit makes every member's device
 * send the same reads at once. Nothing is cached: the query starts after each of its calls, so it
 * sees whatever separate queries would.
 */
export function batchReads<Key, Value>(
  readValues: (db: Database, keys: readonly Key[]) => Promise<Value[]>,
): (db: Database, key: Key) => Promise<Value> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Key, Value>>();

  function createLoader(db: Database): DataLoader<Key, Value> {
    return new DataLoader((keys) => readValues(db, keys), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: createQueryScheduler(),
    });
  }

  return (db, key) => {
    const loader = loadersByDatabase.get(db) ?? createLoader(db);
    loadersByDatabase.set(db, loader);
    return loader.load(key);
  };
}

/** For each of `keys`, the rows whose `key` column equals it, in order and without that column. */
export function groupRowsByKey<Key, Row extends { key: Key }>(
  keys: readonly Key[],
  rows: Row[],
): Omit<Row, 'key'>[][] {
  const rowsByKey = new Map<Key, Omit<Row, 'key'>[]>(keys.map((key) => [key, []]));
  for (const { key, ...row } of rows) rowsByKey.get(key)?.push(row);
  return keys.map((key) => rowsByKey.get(key) ?? []);
}
