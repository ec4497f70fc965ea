import { concatenateBytes } from '@wildland/core/files/concatenateBytes';
import { pushChunks } from '@wildland/core/files/pushChunks';
import { runTask, type TaskOptions } from '@wildland/core/time/task';
import { Gzip, gzipSync } from 'fflate';

// A hash table that fits in the CPU cache halves the time, and the output is 0.1% larger.
const GZIP_OPTIONS = { level: 4, mem: 4 } as const;
// Ordinary edits must not wait for a timer, which Android suspends in the background.
const MAX_UNSLICED_BYTES = 64 * 1024;

/** Gzips a large body in time slices, since a whole page would block a phone's screen for a second. */
export async function compressBody(
  bytes: Uint8Array,
  taskOptions: TaskOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  if (bytes.length <= MAX_UNSLICED_BYTES) return gzipSync(bytes, GZIP_OPTIONS);
  const chunks: Uint8Array[] = [];
  const stream = new Gzip(GZIP_OPTIONS, (chunk) => chunks.push(chunk));
  await runTask(pushChunks(stream, bytes), taskOptions);
  return concatenateBytes(chunks);
}
