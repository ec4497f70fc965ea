import { compressBytes } from '@wildland/core/files/compressBytes';
import { runTask, runTaskSync, type TaskOptions } from '@wildland/core/time/task';

// Ordinary edits must not wait for a timer, which Android suspends in the background.
const MAX_UNSLICED_BYTES = 64 * 1024;

/** Gzips a large body in time slices, since a whole page would block a phone's screen. */
export async function compressBody(
  bytes: Uint8Array,
  taskOptions: TaskOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const task = compressBytes(bytes, 'gzip');
  return bytes.length <= MAX_UNSLICED_BYTES ? runTaskSync(task) : runTask(task, taskOptions);
}
