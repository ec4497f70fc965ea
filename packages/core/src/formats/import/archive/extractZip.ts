import { Inflate, strFromU8, unzipSync, type UnzipFileInfo } from 'fflate';
import { pushChunks } from '../../../files/pushChunks';
import { runSubtask, type Task } from '../../../time/task';
import { ImportError } from '../ImportError';

// Offsets and codes are those of the ZIP file format specification (APPNOTE.TXT).
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_SIZE = 30;
const UTF8_NAME_FLAG = 0x800;
const STORED_METHOD = 0;

function createArchiveError(): ImportError {
  return new ImportError(
    'malformed',
    'The archive is damaged, incomplete or protected by a password. Ask for it again.',
  );
}

/** Reads the archive's directory without expanding anything. */
export function listZipEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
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

/**
 * Yields each entry with the offset of its data. fflate's `unzipSync` blocks, and its streaming
 * `Unzip` ends an entry at any bytes that look like a header, such as those of a nested archive.
 */
function* locateEntries(archive: Uint8Array): Generator<[entry: UnzipFileInfo, start: number]> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const pendingEntries = listZipEntries(archive);
  let offset = 0;
  while (pendingEntries.length > 0) {
    while (view.getUint32(offset, true) !== LOCAL_HEADER_SIGNATURE) offset++;
    const nameEnd = offset + LOCAL_HEADER_SIZE + view.getUint16(offset + 26, true);
    const isLatin1 = (view.getUint16(offset + 6, true) & UTF8_NAME_FLAG) === 0;
    const name = strFromU8(archive.subarray(offset + LOCAL_HEADER_SIZE, nameEnd), isLatin1);
    const start = nameEnd + view.getUint16(offset + 28, true);
    const entry = pendingEntries.find((candidate) => candidate.name === name);
    if (entry) {
      pendingEntries.splice(pendingEntries.indexOf(entry), 1);
      yield [entry, start];
    }
    offset = start + (entry?.size ?? 0);
  }
}

function* expandEntry(entry: UnzipFileInfo, data: Uint8Array): Task<Uint8Array> {
  if (entry.compression === STORED_METHOD && data.length === entry.originalSize) return data;

  const output = new Uint8Array(entry.originalSize);
  let offset = 0;
  const inflate = new Inflate((chunk) => {
    output.set(chunk, offset);
    offset += chunk.length;
  });
  yield* pushChunks(inflate, data);
  if (offset !== output.length) throw createArchiveError();
  return output;
}

/** Expands the entries at `paths`. An entry whose size differs from its declared size is an error. */
export function* extractZip(
  archive: Uint8Array,
  paths: Set<string>,
): Task<Map<string, Uint8Array>> {
  const files = new Map<string, Uint8Array>();
  try {
    for (const [entry, start] of locateEntries(archive)) {
      if (!paths.has(entry.name)) continue;
      const end = start + entry.size;
      const task = expandEntry(entry, archive.subarray(start, end));
      files.set(entry.name, yield* runSubtask(task, start / archive.length, end / archive.length));
      if (files.size === paths.size) break;
    }
  } catch {
    throw createArchiveError();
  }
  return files;
}
