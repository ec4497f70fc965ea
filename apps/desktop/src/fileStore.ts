import type { FileStore } from '@wildland/core/files/FileStore';
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

export const STORED_FILE_PROTOCOL = 'stored';

const URL_PREFIX = `${STORED_FILE_PROTOCOL}://`;

const runTransaction = createStore('wildland-files', 'files');

let persistenceRequest: Promise<boolean> | undefined;

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(path, runTransaction)) ?? null;
}

export const fileStore: FileStore = {
  readFile,

  writeFile(path, bytes) {
    // Asks the browser not to evict the files. Firefox prompts for it, so the write does not wait.
    persistenceRequest ??= navigator.storage.persist();
    // IndexedDB would store the whole buffer behind a view.
    return set(path, bytes.slice(), runTransaction);
  },

  getFileSize: async (path) => (await readFile(path))?.length ?? null,

  deleteFile: (path) => del(path, runTransaction),

  deleteDirectory: (path) =>
    runTransaction('readwrite', (store) => {
      store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`));
      return promisifyRequest(store.transaction);
    }),

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  getMapUrl: (path) => URL_PREFIX + path,
};

/** MapLibre's handler for `STORED_FILE_PROTOCOL`. */
export async function loadStoredFile({ url }: { url: string }): Promise<{ data: ArrayBuffer }> {
  const bytes = await readFile(url.slice(URL_PREFIX.length));
  // With status 404 MapLibre draws the parent tile instead, and reports no error.
  if (!bytes) throw Object.assign(new Error(`No file is stored for ${url}`), { status: 404 });
  return { data: bytes.buffer };
}
