import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

/** A byte order mark takes precedence over `encoding`, which only a shapefile declares. */
export function decodeText(
  bytes: Uint8Array,
  encoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252',
): string {
  return legacyHookDecode(bytes, encoding);
}
