import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

const NOTES = { name: 'notes', getId: () => 'first' };

// iOS takes a batch as JSON text, and Android as an array.
const executeBatch = jest.fn().mockResolvedValue(true);
const nativeModule = {
  initialize: jest.fn(),
  setUpWithSchema: jest.fn().mockResolvedValue(true),
  ...Platform.select({
    ios: { batchJSON: (_tag: number, json: string) => executeBatch(JSON.parse(json)) },
    android: { batch: (_tag: number, operations: unknown[]) => executeBatch(operations) },
  }),
};

// WatermelonDB reads its native module when it is imported.
NativeModules.WMDatabaseBridge = nativeModule;
const { DocumentStore } = jest.requireActual('@wildland/app/src/data/database/DocumentStore');
const { openSqliteDriver } = jest.requireActual('./sqliteDriver');
jest.requireActual('@nozbe/watermelondb/utils/common/logger').default.silence();

function openDatabase({ fileContent, code }: { fileContent: string; code: string }) {
  new File(Paths.document, 'wildland.db').write(fileContent);
  nativeModule.initialize.mockResolvedValue({ code });
  return openSqliteDriver();
}

async function saveNote() {
  const driver = await openDatabase({ fileContent: 'SQLite format 3', code: 'ok' });
  await new DocumentStore(driver).writeBatch((batch) => batch.putDocument(NOTES, { text: '🔥' }));
}

test('creates the schema in an empty database', async () => {
  await openDatabase({ fileContent: '', code: 'schema_needed' });

  expect(nativeModule.setUpWithSchema.mock.lastCall[2]).toContain('create table "document_chunks"');
});

test('does not erase a database whose schema version cannot be read', async () => {
  const opening = openDatabase({ fileContent: 'SQLite format 3', code: 'schema_needed' });

  await expect(opening).rejects.toThrow('schema version of wildland.db');
  expect(nativeModule.setUpWithSchema).not.toHaveBeenCalled();
});

test('sends a write as one native batch with bound arguments', async () => {
  await saveNote();

  const expectedRow = ['notes/first#0', 'notes/first', 'notes', 'notes/', 0, '{"text":"🔥"}'];
  expect(executeBatch).toHaveBeenCalledTimes(1);
  expect(executeBatch).toHaveBeenCalledWith([
    [0, null, expect.stringMatching(/^DELETE/), [['notes/first']]],
    [0, null, expect.stringMatching(/^INSERT/), [expectedRow]],
  ]);
});

test('rejects a write that SQLite fails', async () => {
  executeBatch.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(saveNote()).rejects.toThrow('disk is full');
});
