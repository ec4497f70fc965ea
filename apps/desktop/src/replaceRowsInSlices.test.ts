import { setImmediate } from 'node:timers/promises';
import type { Collection } from '@wildland/app/src/data/database/collection';
import { DocumentStore } from '@wildland/app/src/data/database/DocumentStore';
import { createMemoryDriver } from '@wildland/app/src/data/testing/dataServices';
import { expect, test } from 'vitest';
import { replaceRowsInSlices } from './replaceRowsInSlices';

const DOCUMENT_COUNT = 1050;
const numberCollection: Collection<number> = { name: 'numbers', getId: String };

test('a read during a sliced write returns the whole batch', async () => {
  const store = new DocumentStore({ ...createMemoryDriver(), replaceRows: replaceRowsInSlices });
  const write = store.writeBatch((batch) => {
    for (let value = 0; value < DOCUMENT_COUNT; value++) batch.putDocument(numberCollection, value);
  });
  await setImmediate();

  const documents = await store.readDocuments(numberCollection);
  await write;

  expect(documents).toHaveLength(DOCUMENT_COUNT);
});
