import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { Task } from '../../../time/task';
import { ImportError } from '../ImportError';
import { assertExpandedSize } from '../limits';

// Deflate expands at most about 1,000 times, so one chunk cannot exhaust memory.
const CHUNK_SIZE_BYTES = 8192;

interface ZipEntry {
  name: string;
  originalSize: number;
}

function createArchiveError(): ImportError {
  return new ImportError(
    'malformed',
    'The archive is damaged, incomplete or protected by a password. Ask for it again.',
  );
}

/** Reads the archive's directory without expanding anything. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  try {
    unzipSync(archive, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
  } catch {
    throw createArchiveError();
  }
  return entries;
}

/** Expands `entries`, by name. An entry whose size differs from its declared size is an error. */
export function* extractZip(
  archive: Uint8Array,
  entries: ZipEntry[],
): Task<Map<string, Uint8Array>> {
  let remainingBytes = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
  assertExpandedSize(remainingBytes);

  const files = new Map(entries.map((entry) => [entry.name, new Uint8Array(entry.originalSize)]));
  const unzip = new Unzip((file) => {
    const output = files.get(file.name);
    if (!output) return;
    let offset = 0;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      output.set(chunk, offset);
      offset += chunk.length;
      remainingBytes -= chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  try {
    for (let start = 0; start < archive.length; start += CHUNK_SIZE_BYTES) {
      const end = start + CHUNK_SIZE_BYTES;
      unzip.push(archive.subarray(start, end), end >= archive.length);
      yield start / archive.length;
    }
  } catch {
    throw createArchiveError();
  }
  if (remainingBytes !== 0) throw createArchiveError();
  return files;
}
