import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import type { Task } from '../../time/task';

const CHUNK_SIZE_BYTES = 262_144;
const MAX_ASCII_BYTE = 0x7f;

/** A byte order mark takes precedence over `encoding`, which only a shapefile declares. */
export function decodeText(
  bytes: Uint8Array,
  encoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252',
): string {
  return legacyHookDecode(bytes, encoding);
}

/** `decodeText` as a task. Each chunk ends before an ASCII byte, so no character is split. */
export function* decodeFile(bytes: Uint8Array): Task<string> {
  if (getBOMEncoding(bytes)?.startsWith('utf-16')) return decodeText(bytes);

  const chunks: string[] = [];
  let start = 0;
  while (start < bytes.length) {
    let end = start + CHUNK_SIZE_BYTES;
    while ((bytes[end] ?? 0) > MAX_ASCII_BYTE) end++;
    chunks.push(decodeText(bytes.subarray(start, end)));
    start = end;
    yield 0;
  }
  return chunks.join('');
}
