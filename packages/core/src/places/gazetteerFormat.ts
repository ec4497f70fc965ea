import type { Position } from '../model/geometry';

// docs/gazetteer.md describes the file's layout.

export interface GazetteerRecord {
  name: string;
  category: string;
  regionCode: string;
  position: Position;
}

/** Offsets count from the end of the header. */
export type ByteRange = [offset: number, length: number];

export interface GazetteerHeader {
  categories: string[];
  blockTable: ByteRange;
  postings: ByteRange;
  dictionaryPages: [lastKey: string, ...range: ByteRange][];
}

/** Sorted by key. A key's postings end where those of the next key start. */
export type DictionaryPage = [key: string, postingIndex: number][];

/** One block's row of 32-bit integers in the block table. */
export type BlockRow = [centerX: number, centerY: number, radiusM: number, ...range: ByteRange];

export const BLOCK_ROW_LENGTH = 5;
export const UNITS_PER_DEGREE = 100_000;
/** Sorts after every character of a key, and is itself the dictionary's last key. */
export const END_KEY = '~';

const RADIX = 36;

/** Including the name's word count lets an exact search skip longer names. */
export function buildWordKey(word: string, nameWordCount: number): string {
  return `${word} ${nameWordCount};`;
}

export function buildRegionKey(regionCode: string): string {
  return `@${regionCode}`;
}

/** One line of a block. Coordinates are relative to the block's center, which keeps them short. */
export function encodeRecord(
  { name, category, regionCode, position }: GazetteerRecord,
  [centerX, centerY]: [number, number],
  categories: string[],
): string {
  const numbers = [
    categories.indexOf(category),
    Math.round(position[0] * UNITS_PER_DEGREE) - centerX,
    Math.round(position[1] * UNITS_PER_DEGREE) - centerY,
  ];
  return [name, regionCode, ...numbers.map((number) => number.toString(RADIX))].join('\t');
}

export function decodeRecord(
  line: string,
  [centerX, centerY]: BlockRow,
  categories: string[],
): GazetteerRecord {
  const [name = '', regionCode = '', ...fields] = line.split('\t');
  const [categoryIndex = 0, deltaX = 0, deltaY = 0] = fields.map((field) => parseInt(field, RADIX));
  return {
    name,
    regionCode,
    category: categories[categoryIndex] ?? '',
    position: [(centerX + deltaX) / UNITS_PER_DEGREE, (centerY + deltaY) / UNITS_PER_DEGREE],
  };
}
