import { mergeUint8Arrays } from '@cantoo/pdf-lib';
import { strFromU8, strToU8 } from 'fflate';
import type { Task } from '../time/task';

const STREAM_KEYWORD = 'stream';
/** Enough for `>>` and the white space that writers put between it and the keyword. */
const LOOKBEHIND_BYTE_COUNT = 32;
const STEP_BYTE_COUNT = 65_536;

const findStreamKeyword = createByteSearch(STREAM_KEYWORD);
const findEndOfFile = createByteSearch('%%EOF');
const STRUCTURE_TYPE_SEARCHES = ['/ObjStm', '/XRef'].map(createByteSearch);

/**
 * Returns the PDF with only the dictionary of each image, font and page content stream, or null
 * when the file is truncated. pdf-lib copies every stream, and tests five keywords at each byte of
 * one whose length is an indirect object, as ArcGIS Pro's are: over a second per MB without a JIT.
 * It reads objects in file order, so the cross-reference offsets need no update.
 */
export function* removeStreams(bytes: Uint8Array): Task<Uint8Array | null> {
  const chunks: Uint8Array[] = [];
  let offset = 0;
  for (const { start, end } of pairKeywords(bytes, yield* findKeywordIndexes(bytes))) {
    const objects = bytes.subarray(offset, start);
    const holdsStructure = STRUCTURE_TYPE_SEARCHES.some((findType) => findType(objects, 0) >= 0);
    chunks.push(holdsStructure ? bytes.subarray(offset, end) : objects);
    offset = end;
    yield 1;
  }
  if (findEndOfFile(bytes, offset) < 0) return null;
  return mergeUint8Arrays([...chunks, bytes.subarray(offset)]);
}

function* findKeywordIndexes(bytes: Uint8Array): Task<number[]> {
  const indexes: number[] = [];
  for (let start = 0; start < bytes.length; start += STEP_BYTE_COUNT) {
    // A keyword that starts within this step can end after it.
    const prefix = bytes.subarray(0, start + STEP_BYTE_COUNT + STREAM_KEYWORD.length - 1);
    let index = findStreamKeyword(prefix, start);
    for (; index >= 0; index = findStreamKeyword(prefix, index + 1)) indexes.push(index);
    yield start / bytes.length;
  }
  return indexes;
}

/** Yields each range from `stream` through `endstream`. An embedded PDF nests these keywords. */
function* pairKeywords(
  bytes: Uint8Array,
  indexes: number[],
): Generator<{ start: number; end: number }> {
  let depth = 0;
  let start = 0;
  for (const index of indexes) {
    const lookbehind = bytes.subarray(Math.max(0, index - LOOKBEHIND_BYTE_COUNT), index);
    const precedingText = strFromU8(lookbehind, true);
    if (precedingText.trimEnd().endsWith('>>')) {
      if (depth === 0) start = index;
      depth += 1;
    } else if (depth > 0 && precedingText.endsWith('end')) {
      depth -= 1;
      if (depth === 0) yield { start, end: index + STREAM_KEYWORD.length };
    }
  }
}

/** Returns a Boyer-Moore-Horspool search for `text`, which gives its next index or -1. */
function createByteSearch(text: string): (bytes: Uint8Array, fromIndex: number) => number {
  const pattern = strToU8(text, true);
  const lastOffset = pattern.length - 1;
  const lastByte = pattern[lastOffset];
  const shifts = new Uint8Array(256).fill(pattern.length);
  pattern.subarray(0, lastOffset).forEach((byte, offset) => {
    shifts[byte] = lastOffset - offset;
  });

  function matchesAt(bytes: Uint8Array, index: number): boolean {
    return pattern.every((byte, offset) => bytes[index + offset] === byte);
  }

  return (bytes, fromIndex) => {
    let index = fromIndex + lastOffset;
    for (let byte = bytes[index]; byte !== undefined; byte = bytes[index]) {
      if (byte === lastByte && matchesAt(bytes, index - lastOffset)) return index - lastOffset;
      index += shifts[byte] ?? 1;
    }
    return -1;
  };
}
