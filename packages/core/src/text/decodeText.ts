import { ensureString } from '../../generated/ensureString';

/** Without `encoding`, reads UTF-8, UTF-16 with a byte order mark, or Windows-1252. */
export function decodeText(bytes: Uint8Array, encoding?: string): string {
  return ensureString(bytes, { encoding });
}
