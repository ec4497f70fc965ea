import { mergeUint8Arrays } from '@cantoo/pdf-lib';
import { Zlib } from 'fflate';
import type { Task } from '../../time/task';

const STEP_BYTE_COUNT = 16_384;

/** Returns the content of a FlateDecode stream. `bytes` must not be empty. */
export function* compressBytes(bytes: Uint8Array): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1, mem: 4 }, (chunk) => chunks.push(chunk));
  for (let start = 0; start < bytes.length; start += STEP_BYTE_COUNT) {
    const end = start + STEP_BYTE_COUNT;
    compressor.push(bytes.subarray(start, end), end >= bytes.length);
    yield start / bytes.length;
  }
  return mergeUint8Arrays(chunks);
}
