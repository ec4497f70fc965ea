import { expect, test, vi } from 'vitest';
import { batchReads, groupRowsByKey } from './batchReads';
import type { Database } from './database';

const pool = {} as Database;

function createReader() {
  const readValues = vi.fn(async (_db: Database, keys: readonly number[]) => keys.map(String));
  return { readValues, readValue: batchReads(readValues) };
}

test('answers concurrent reads from one query', async () => {
  const { readValues, readValue } = createReader();

  const values = await Promise.all([readValue(pool, 1), readValue(pool, 2)]);

  expect(values).toEqual(['1', '2']);
  expect(readValues).toHaveBeenCalledTimes(1);
});

test('queries again for a key that it has already read', async () => {
  const { readValues, readValue } = createReader();
  await readValue(pool, 1);

  await readValue(pool, 1);

  expect(readValues).toHaveBeenCalledTimes(2);
});

test('does not share a query between a transaction and the pool', async () => {
  const { readValues, readValue } = createReader();
  const transaction = { isTransaction: true } as Database;

  await Promise.all([readValue(pool, 1), readValue(transaction, 2)]);

  expect(readValues.mock.calls).toEqual([
    [pool, [1]],
    [transaction, [2]],
  ]);
});

test('groups rows in the order of the keys, including a repeated and an unmatched key', () => {
  const rows = [
    { key: 'b', value: 1 },
    { key: 'a', value: 2 },
    { key: 'b', value: 3 },
  ];

  expect(groupRowsByKey(['a', 'c', 'b', 'a'], rows)).toEqual([
    [{ value: 2 }],
    [],
    [{ value: 1 }, { value: 3 }],
    [{ value: 2 }],
  ]);
});
