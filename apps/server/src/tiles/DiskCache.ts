import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';

const FILE_SYSTEM_BLOCK_BYTES = 4096;
const CACHE_FILE_NAME_PATTERN = /^[0-9a-f]{64}/;

interface DiskCacheOptions {
  directory: string;
  maxSizeBytes: number;
  /** Receives file system errors. A cache that fails behaves as an empty one. */
  onError: (error: unknown) => void;
}

function getFileName(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** A directory of files that evicts the least recently used ones beyond `maxSizeBytes`. */
export class DiskCache {
  private readonly sizesByFileName: LRUCache<string, number>;

  private constructor(private readonly options: DiskCacheOptions) {
    this.sizesByFileName = new LRUCache({
      maxSize: options.maxSizeBytes,
      sizeCalculation: (sizeBytes) =>
        Math.max(1, Math.ceil(sizeBytes / FILE_SYSTEM_BLOCK_BYTES)) * FILE_SYSTEM_BLOCK_BYTES,
      noDisposeOnSet: true,
      dispose: (_sizeBytes, fileName) => {
        rm(join(options.directory, fileName), { force: true }).catch(options.onError);
      },
    });
  }

  /** Indexes the files that earlier runs left in the directory, oldest first. */
  static async open(options: DiskCacheOptions): Promise<DiskCache> {
    await mkdir(options.directory, { recursive: true });
    const fileNames = await readdir(options.directory);
    const files = await Promise.all(
      fileNames
        .filter((fileName) => CACHE_FILE_NAME_PATTERN.test(fileName))
        .map(async (fileName) => ({
          fileName,
          stats: await stat(join(options.directory, fileName)),
        })),
    );
    files.sort((a, b) => a.stats.mtimeMs - b.stats.mtimeMs);

    const cache = new DiskCache(options);
    for (const { fileName, stats } of files) cache.sizesByFileName.set(fileName, stats.size);
    return cache;
  }

  async readEntry(key: string): Promise<Buffer | null> {
    const fileName = getFileName(key);
    if (this.sizesByFileName.get(fileName) === undefined) return null;
    try {
      return await readFile(join(this.options.directory, fileName));
    } catch (error) {
      this.options.onError(error);
      return null;
    }
  }

  async writeEntry(key: string, bytes: Uint8Array): Promise<void> {
    const fileName = getFileName(key);
    const path = join(this.options.directory, fileName);
    // The rename is atomic, so a reader never sees a partly written file.
    const temporaryPath = `${path}.${randomUUID()}`;
    try {
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, path);
      this.sizesByFileName.set(fileName, bytes.length);
    } catch (error) {
      this.options.onError(error);
      await rm(temporaryPath, { force: true }).catch(this.options.onError);
    }
  }
}
