import type { SourceFile } from '@wildland/app/src/services/FilePicker';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function createFile(...pathSegments: string[]) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

async function collectIncomingFiles(initialUrl: string | null, filePicker = createFilePicker()) {
  const incomingFiles: SourceFile[] = [];
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  filePicker.subscribeToIncomingFiles((files) => incomingFiles.push(...files));
  await Linking.getInitialURL();
  return incomingFiles;
}

function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

test('returns the picked file under its original name', async () => {
  const { uri } = createFile('DocumentPicker', '1234.gpx');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'spots.gpx', lastModified: 0 }] });

  const file = await createFilePicker().pickFile();

  expect(file).toMatchObject({ name: 'spots.gpx', sizeBytes: 3 });
  expect(await file?.readBytes()).toEqual(BYTES);
});

test('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePicker().pickFile()).toBeNull();
});

test('reports the file that launched the app', async () => {
  expect(await collectIncomingFiles(createFile('Inbox', 'Div A.kmz').uri)).toMatchObject([
    { name: 'Div A.kmz' },
  ]);
});

test('reports the file that launched the app only once', async () => {
  const filePicker = createFilePicker();
  const { uri } = createFile('Inbox', 'a.kmz');
  await collectIncomingFiles(uri, filePicker);

  expect(await collectIncomingFiles(uri, filePicker)).toEqual([]);
});

test('reports the file that launches a new Android activity in a running process', async () => {
  const filePicker = createFilePicker();
  await collectIncomingFiles(null, filePicker);

  const incomingFiles = await collectIncomingFiles(createFile('Maps', 'b.kmz').uri, filePicker);

  expect(incomingFiles).toMatchObject([{ name: 'b.kmz' }]);
});

test('reports an Android document that is opened while the app runs', async () => {
  const incomingFiles = await collectIncomingFiles(null);

  emitUrl('content://com.android.externalstorage.documents/document/primary%3ADownload%2Fir.kmz');

  expect(incomingFiles).toMatchObject([{ name: 'ir.kmz' }]);
});

test('ignores a deep link', async () => {
  expect(await collectIncomingFiles('wildland://join?code=K7QM4XHP')).toEqual([]);
});

test.each([
  ['deletes its inbox copy', 'Inbox', false],
  ["keeps the user's own file", 'Maps', true],
])('%s after reading', async (_description, directoryName, isKept) => {
  const file = createFile(directoryName, 'a.kmz');
  const [incomingFile] = await collectIncomingFiles(file.uri);

  await incomingFile?.readBytes();

  expect(file.exists).toBe(isKept);
});
