import 'fake-indexeddb/auto';
import { expect, test, vi } from 'vitest';
import { fileStore, loadStoredFile } from './fileStore';

const storage = {
  persist: vi.fn(async () => true),
  estimate: async () => ({ quota: 1000, usage: 300 }),
};
vi.stubGlobal('navigator', { storage });

test('gives the map exactly the bytes that were written', async () => {
  await fileStore.writeFile('tiles/slope/1/0/0', Uint8Array.of(9, 1, 2, 9).subarray(1, 3));

  const { data } = await loadStoredFile({ url: fileStore.getMapUrl('tiles/slope/1/0/0') });

  expect(new Uint8Array(data)).toEqual(Uint8Array.of(1, 2));
});

test('reports a missing file to the map as status 404', async () => {
  await expect(loadStoredFile({ url: fileStore.getMapUrl('missing') })).rejects.toMatchObject({
    status: 404,
  });
});

test('deleting a directory keeps one whose name only starts the same', async () => {
  await fileStore.writeFile('tiles/usgs-imagery/0/0/0', Uint8Array.of(1));
  await fileStore.writeFile('tiles/usgs-imagery-topo/0/0/0', Uint8Array.of(1));

  await fileStore.deleteDirectory('tiles/usgs-imagery');

  expect(await fileStore.getFileSize('tiles/usgs-imagery/0/0/0')).toBeNull();
  expect(await fileStore.getFileSize('tiles/usgs-imagery-topo/0/0/0')).toBe(1);
});

test('asks once for storage that the browser does not evict', async () => {
  await fileStore.writeFile('first', Uint8Array.of(1));
  await fileStore.writeFile('second', Uint8Array.of(1));

  expect(storage.persist).toHaveBeenCalledOnce();
});

test('free space is what remains of the quota', async () => {
  expect(await fileStore.getFreeBytes()).toBe(700);
});
