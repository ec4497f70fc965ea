import type { Task } from '../time/task';

// Deflate expands at most about 1,000 times, so one chunk cannot exhaust memory.
const CHUNK_SIZE_BYTES = 16_384;

/** Feeds `bytes` to a compression or decompression stream, as a task. */
export function* pushChunks(
  stream: { push: (chunk: Uint8Array, isFinal: boolean) => void },
  bytes: Uint8Array,
): Task<void> {
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const end = start + CHUNK_SIZE_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
    yield start / bytes.length;
  }
}
