// pako compresses at twice the speed of fflate, which the project uses for ZIP files and to inflate.
import { Deflate } from 'pako/browser/deflate';
import type { Task } from '../time/task';
import { pushChunks } from './pushChunks';

/** Compresses `bytes`, which must not be empty, at the fastest level. */
export function* compressBytes(
  bytes: Uint8Array,
  format: 'gzip' | 'zlib',
): Task<Uint8Array<ArrayBuffer>> {
  const compressor = new Deflate({ level: 1, gzip: format === 'gzip' });
  yield* pushChunks(compressor, bytes);
  return compressor.result;
}
