import { File } from 'expo-file-system';
import { deleteAsync, getInfoAsync } from 'expo-file-system/legacy';
import { fileStore } from './fileStore';

const STORE_URI = 'file:///mock/document/stored';

test('writes into the document directory, creating parent directories', async () => {
  await fileStore.writeFile('tiles/slope/14/2752/6335', Uint8Array.of(1, 2));

  expect(await new File(`${STORE_URI}/tiles/slope/14/2752/6335`).bytes()).toEqual(
    Uint8Array.of(1, 2),
  );
});

test('replaces a file', async () => {
  await fileStore.writeFile('replaced', Uint8Array.of(1, 2));

  await fileStore.writeFile('replaced', Uint8Array.of(3));

  expect(await fileStore.readFile('replaced')).toEqual(Uint8Array.of(3));
});

test('a failed write keeps the earlier content', async () => {
  await fileStore.writeFile('kept', Uint8Array.of(1, 2));
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.create({ overwrite: true });
    throw new Error('No space left on device');
  });

  await expect(fileStore.writeFile('kept', Uint8Array.of(3))).rejects.toThrow('No space');

  expect(await fileStore.readFile('kept')).toEqual(Uint8Array.of(1, 2));
});

test('rejects a write that stops early without an error', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, bytes) {
    this.write(bytes.slice(0, 1));
  });

  await expect(fileStore.writeFile('short', Uint8Array.of(1, 2))).rejects.toThrow('1 of 2 bytes');
});

test('reads a missing file as null', async () => {
  expect(await fileStore.readFile('missing')).toBeNull();
});

test('gives the size of a file', async () => {
  const info = { uri: '', size: 42, isDirectory: false, modificationTime: 0 };
  jest.mocked(getInfoAsync).mockResolvedValueOnce({ ...info, exists: true });

  expect(await fileStore.getFileSize('tile')).toBe(42);
});

test('a missing file has no size', async () => {
  jest.mocked(getInfoAsync).mockResolvedValueOnce({ uri: '', exists: false, isDirectory: false });

  expect(await fileStore.getFileSize('missing')).toBeNull();
});

test.each(['deleteFile', 'deleteDirectory'] as const)(
  '%s accepts a missing path',
  async (method) => {
    await fileStore[method]('tiles/slope');

    expect(deleteAsync).toHaveBeenLastCalledWith(`${STORE_URI}/tiles/slope`, { idempotent: true });
  },
);

test('leaves the placeholders of a tile template unescaped', () => {
  expect(fileStore.getMapUrl('tiles/slope/{z}/{x}/{y}')).toBe(
    `${STORE_URI}/tiles/slope/{z}/{x}/{y}`,
  );
});
