import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { createMemoryDriver } from '../testing/dataServices';
import { encodeDocument } from './chunks';
import { DocumentStore } from './DocumentStore';
import { replaceSqliteRows } from './replaceSqliteRows';
import { databaseSchema } from './schema';

const notes = { name: 'notes', getId: (note) => note.id, getPartition: (note) => note.group };
const directory = mkdtempSync(join(tmpdir(), 'wildland-documents-'));
afterAll(() => rmSync(directory, { recursive: true }));

function buildNote(overrides = {}) {
  return { id: 'first', group: 'a', text: 'Text', ...overrides };
}

function buildNotes(count) {
  return Array.from({ length: count }, (_, index) => buildNote({ id: `${index}` }));
}

function putNotes(store, ...documents) {
  return store.writeBatch((batch) => documents.forEach((note) => batch.putDocument(notes, note)));
}

async function createSqliteDriver() {
  const adapter = new SQLiteAdapter({
    schema: databaseSchema,
    dbName: join(directory, randomUUID()),
  });
  await adapter.initializingPromise;
  return { adapter, replaceRows: replaceSqliteRows };
}

describe.each([
  ['SQLite', createSqliteDriver],
  ['LokiJS', createMemoryDriver],
])('on %s', (_name, createDriver) => {
  const createStore = async () => new DocumentStore(await createDriver());

  test('reads only the requested partition', async () => {
    const store = await createStore();

    await putNotes(store, buildNote(), buildNote({ id: 'second', group: 'b' }));

    expect(await store.readDocuments(notes, 'a')).toEqual([buildNote()]);
  });

  test.each([
    ['quotes and SQL', `'); DROP TABLE document_chunks; --"`],
    ['NUL and a lone surrogate', 'a\0b\ud800'],
    ['surrogate pairs across chunks', '🔥'.repeat(400_000)],
    ['surrogate pairs across chunks, offset by one', `x${'🔥'.repeat(400_000)}`],
  ])('round-trips %s', async (_description, text) => {
    const store = await createStore();

    await putNotes(store, buildNote({ id: `it's`, text }));

    expect((await store.readDocument(notes, `it's`)).text === text).toBe(true);
  });

  test('drops the extra chunks of a document that shrinks', async () => {
    const store = await createStore();
    await putNotes(store, buildNote({ text: 'x'.repeat(1_000_000) }));

    await putNotes(store, buildNote());

    expect(await store.readDocuments(notes)).toEqual([buildNote()]);
  });

  test('removes a document', async () => {
    const store = await createStore();
    await putNotes(store, buildNote());

    await store.writeBatch((batch) => batch.removeDocument(notes, 'first'));

    expect(await store.readDocuments(notes)).toEqual([]);
  });

  test('replaces more documents than fit in one query', async () => {
    const store = await createStore();
    const documents = buildNotes(2500);
    await putNotes(store, ...documents);

    await putNotes(store, ...documents);

    expect(await store.readDocuments(notes)).toHaveLength(2500);
  });
});

test('keeps each SQLite statement within the 999 parameters of Android 11', async () => {
  const driver = await createSqliteDriver();
  const execute = vi.spyOn(driver.adapter, 'unsafeExecute');

  await putNotes(new DocumentStore(driver), ...buildNotes(1000));

  const [{ sqls }] = execute.mock.lastCall;
  expect(Math.max(...sqls.map(([, parameters]) => parameters.length))).toBe(999);
});

test('keeps the stored document when SQLite fails to insert its replacement', async () => {
  const driver = await createSqliteDriver();
  const store = new DocumentStore(driver);
  await putNotes(store, buildNote());
  const trigger = `CREATE TRIGGER fail_insert BEFORE INSERT ON document_chunks
    BEGIN SELECT raise(FAIL, 'Disk full'); END`;
  await new Promise((resolve) => driver.adapter.unsafeExecute({ sqls: [[trigger, []]] }, resolve));

  await expect(putNotes(store, buildNote({ text: 'Edited' }))).rejects.toThrow('Disk full');

  expect(await store.readDocuments(notes)).toEqual([buildNote()]);
});

test('keeps every row under 1 MB', () => {
  const rows = encodeDocument(notes, buildNote({ text: '火'.repeat(2_000_000) }));

  expect(Math.max(...rows.map((row) => Buffer.byteLength(row.content)))).toBeLessThan(1_000_000);
});

test('stores nothing from a batch that throws', async () => {
  const store = new DocumentStore(createMemoryDriver());

  const write = store.writeBatch((batch) => {
    batch.putDocument(notes, buildNote());
    throw new Error('Invalid note');
  });

  await expect(write).rejects.toThrow('Invalid note');
  expect(await store.readDocuments(notes)).toEqual([]);
});

test('runs concurrent batches one after another', async () => {
  const store = new DocumentStore(createMemoryDriver());
  const appendText = (suffix) =>
    store.writeBatch(async (batch) => {
      const note = (await store.readDocument(notes, 'first')) ?? buildNote({ text: '' });
      batch.putDocument(notes, { ...note, text: note.text + suffix });
    });

  await Promise.all(['a', 'b', 'c'].map(appendText));

  expect((await store.readDocument(notes, 'first')).text).toBe('abc');
});

test('rejects a write whose flush fails', async () => {
  const flushWrites = () => Promise.reject(new Error('Quota exceeded'));
  const store = new DocumentStore({ ...createMemoryDriver(), flushWrites });

  await expect(putNotes(store, buildNote())).rejects.toThrow('Quota exceeded');
});

test('a live query drops a document that moves to another partition', async () => {
  const store = new DocumentStore(createMemoryDriver());
  await putNotes(store, buildNote());
  const query = await store.openLiveQuery(notes, 'a');

  await putNotes(store, buildNote({ group: 'b' }));

  expect(query.getDocuments()).toEqual([]);
});

test('a live query is not notified of a write to another partition', async () => {
  const store = new DocumentStore(createMemoryDriver());
  const listener = vi.fn();
  (await store.openLiveQuery(notes, 'a')).subscribe(listener);

  await putNotes(store, buildNote({ group: 'b' }));

  expect(listener).not.toHaveBeenCalled();
});

test('reads by id from an open live query and from storage in one call', async () => {
  const store = new DocumentStore(createMemoryDriver());
  await putNotes(store, buildNote(), buildNote({ id: 'second', group: 'b' }));
  const query = await store.openLiveQuery(notes, 'a');

  const notesById = await store.readDocumentsById(notes, ['first', 'second']);

  expect(notesById.get('first')).toBe(query.getDocument('first'));
  expect(notesById.get('second')).toEqual(buildNote({ id: 'second', group: 'b' }));
});

test('a read by id agrees with storage after a write whose flush fails', async () => {
  const flushWrites = vi
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Quota'));
  const store = new DocumentStore({ ...createMemoryDriver(), flushWrites });
  await putNotes(store, buildNote());
  await store.openLiveQuery(notes, 'a');

  await expect(putNotes(store, buildNote({ text: 'Edited' }))).rejects.toThrow('Quota');

  expect([await store.readDocument(notes, 'first')]).toEqual(await store.readDocuments(notes));
});

test('a live query includes a write that began while it was loading', async () => {
  const store = new DocumentStore(createMemoryDriver());
  await putNotes(store, buildNote());

  const [query] = await Promise.all([
    store.openLiveQuery(notes, 'a'),
    putNotes(store, buildNote({ text: 'Edited' })),
  ]);

  expect(query.getDocument('first').text).toBe('Edited');
});
