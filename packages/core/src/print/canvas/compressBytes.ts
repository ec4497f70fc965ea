import { Zlib } from 'fflate';
import { concatenateBytes } from '../../files/concatenateBytes';
import { pushChunks } from '../../files/pushChunks';
import type { Task } from '../../time/task';

/** Returns the content of a FlateDecode stream. `bytes` must not be empty. */
export function* compressBytes(bytes: Uint8Array): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1, mem: 4 }, (chunk) => chunks.push(chunk));
  yield* pushChunks(compressor, bytes);
  return concatenateBytes(chunks);
}
