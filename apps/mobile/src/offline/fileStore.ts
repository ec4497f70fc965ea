import type { FileStore } from '@wildland/core/files/FileStore';
import { File, Paths } from 'expo-file-system';
// The legacy functions run off the JavaScript thread, which thousands of tiles would block.
import { deleteAsync, getInfoAsync } from 'expo-file-system/legacy';
import { writeAllBytes } from '../files/writeAllBytes';

/** The system purges the cache directory when storage is low, but never the document directory. */
function getUri(path: string): string {
  return `${Paths.document.uri}stored/${path}`;
}

function deletePath(path: string): Promise<void> {
  return deleteAsync(getUri(path), { idempotent: true });
}

let writeCount = 0;

export const fileStore: FileStore = {
  async readFile(path) {
    const file = new File(getUri(path));
    return file.exists ? file.bytes() : null;
  },

  async writeFile(path, bytes) {
    const file = new File(getUri(path));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    const temporaryFile = new File(Paths.cache, `partial-write-${writeCount++}`);
    writeAllBytes(temporaryFile, bytes);
    await temporaryFile.move(file, { overwrite: true });
  },

  async getFileSize(path) {
    const info = await getInfoAsync(getUri(path));
    return info.exists ? info.size : null;
  },

  deleteFile: deletePath,
  deleteDirectory: deletePath,
  getFreeBytes: () => Promise.resolve(Paths.availableDiskSpace),
  getMapUrl: getUri,
};
