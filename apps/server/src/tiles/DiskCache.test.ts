import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { DiskCache } from './DiskCache';
import { createTemporaryDirectory } from './testing/temporaryDirectory';

const BLOCK = Buffer.alloc(4096, 1);

function openTwoBlockCache(directory: string, onError = vi.fn()) {
  return DiskCache.open({ directory, maxSizeBytes: 2 * BLOCK.length, onError });
}

test('deletes the least recently used file beyond the size limit', async () => {
  const directory = await createTemporaryDirectory();
  const cache = await openTwoBlockCache(directory);
  await cache.writeEntry('first', BLOCK);
  await cache.writeEntry('second', BLOCK);
  await cache.readEntry('first');

  await cache.writeEntry('third', BLOCK);

  expect(await cache.readEntry('first')).toEqual(BLOCK);
  expect(await cache.readEntry('second')).toBeNull();
  await expect.poll(() => readdir(directory)).toHaveLength(2);
});

test('keeps its entries across a restart', async () => {
  const directory = await createTemporaryDirectory();
  await (await openTwoBlockCache(directory)).writeEntry('first', BLOCK);

  const reopenedCache = await openTwoBlockCache(directory);

  expect(await reopenedCache.readEntry('first')).toEqual(BLOCK);
});

test('never evicts a file that it did not write', async () => {
  const directory = await createTemporaryDirectory();
  await writeFile(join(directory, 'notes.txt'), BLOCK);
  const cache = await openTwoBlockCache(directory);

  for (const key of ['first', 'second', 'third']) await cache.writeEntry(key, BLOCK);

  await expect.poll(() => readdir(directory)).toHaveLength(3);
  expect(await readdir(directory)).toContain('notes.txt');
});

test('reports a failed write instead of throwing', async () => {
  const directory = await createTemporaryDirectory();
  const onError = vi.fn();
  const cache = await openTwoBlockCache(directory, onError);
  await rm(directory, { recursive: true });

  await cache.writeEntry('first', BLOCK);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ENOENT' }));
});
