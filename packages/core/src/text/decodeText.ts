import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { ensureString } from 'ensure-string';

// `ensureString` uses the global decoder. The phone's reads only UTF-8, and that of Node 20 misreads
// Windows-1252. In a browser, this polyfill is the native decoder.
globalThis.TextDecoder = TextDecoder;

/** Without `encoding`, reads UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  return ensureString(bytes, { encoding });
}
