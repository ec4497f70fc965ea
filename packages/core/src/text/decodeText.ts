import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { ensureString } from 'ensure-string';
import { concatenateBytes } from '../files/concatenateBytes';
import type { Task } from '../time/task';

// `ensureString` uses the global decoder. The phone's reads only UTF-8, and that of Node 20 misreads
// Windows-1252. In a browser, this polyfill is the native decoder.
globalThis.TextDecoder = TextDecoder;

const CHUNK_SIZE_BYTES = 262_144;
const MAX_ASCII_BYTE = 0x7f;

/** Without `encoding`, reads UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  return ensureString(bytes, { encoding });
}

/** An even offset before two ASCII bytes splits no character of UTF-8 or UTF-16. */
function findChunkEnd(bytes: Uint8Array, minEnd: number): number {
  let end = minEnd;
  while (Math.max(bytes[end] ?? 0, bytes[end + 1] ?? 0) > MAX_ASCII_BYTE) end += 2;
  return end;
}

/** `decodeText` as a task, because one call on a 50 MB file blocks Hermes for seconds. */
export function* decodeFile(bytes: Uint8Array): Task<string> {
  // Each chunk is decoded behind the first bytes of the file, which hold any byte order mark.
  const prefix = bytes.subarray(0, findChunkEnd(bytes, 0));
  const prefixText = decodeText(prefix);
  const texts = [prefixText];
  for (let start = prefix.length; start < bytes.length;) {
    const end = findChunkEnd(bytes, start + CHUNK_SIZE_BYTES);
    const chunk = concatenateBytes([prefix, bytes.subarray(start, end)]);
    texts.push(decodeText(chunk).slice(prefixText.length));
    start = end;
    yield 0;
  }
  return texts.join('');
}
