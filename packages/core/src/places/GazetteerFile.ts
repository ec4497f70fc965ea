import { strFromU8 } from 'fflate';
import { getDistanceM } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { normalizeSearchText } from '../text/searchWords';
import {
  BLOCK_ROW_LENGTH,
  decodeRecord,
  END_KEY,
  UNITS_PER_DEGREE,
  type BlockRow,
  type DictionaryPage,
  type GazetteerHeader,
  type GazetteerRecord,
} from './gazetteerFormat';

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export type PostingRange = [startIndex: number, endIndex: number];

/** Copies `bytes`, whose own buffer may be larger or misaligned for a wider typed array. */
function copyToBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

/** Random access to a gazetteer. Only the header and the block table stay in memory. */
export class GazetteerFile {
  private constructor(
    private readonly readBytes: ReadBytes,
    private readonly header: GazetteerHeader,
    private readonly blockTable: Int32Array,
  ) {}

  static async open(readFileBytes: ReadBytes): Promise<GazetteerFile> {
    const headerOffset = Uint32Array.BYTES_PER_ELEMENT;
    const [headerLength = 0] = new Uint32Array(copyToBuffer(await readFileBytes(0, headerOffset)));
    const headerText = strFromU8(await readFileBytes(headerOffset, headerLength));
    const header = JSON.parse(headerText) as GazetteerHeader;
    const readBytes: ReadBytes = (offset, length) =>
      readFileBytes(headerOffset + headerLength + offset, length);
    const blockTable = new Int32Array(copyToBuffer(await readBytes(...header.blockTable)));
    return new GazetteerFile(readBytes, header, blockTable);
  }

  get blockCount(): number {
    return this.blockTable.length / BLOCK_ROW_LENGTH;
  }

  /** The postings of all keys that start with `keyPrefix`, which are contiguous. */
  findPostingRange(keyPrefix: string): Promise<PostingRange> {
    return Promise.all([
      this.findPostingIndex(keyPrefix),
      this.findPostingIndex(keyPrefix + END_KEY),
    ]);
  }

  /** Each posting is the index of a block that has a record with the key. */
  async readPostings([startIndex, endIndex]: PostingRange): Promise<Uint16Array> {
    if (startIndex === endIndex) return new Uint16Array();
    const offset = this.header.postings[0] + startIndex * Uint16Array.BYTES_PER_ELEMENT;
    const length = (endIndex - startIndex) * Uint16Array.BYTES_PER_ELEMENT;
    return new Uint16Array(copyToBuffer(await this.readBytes(offset, length)));
  }

  /** A lower bound on the distance from `origin` to any record of the block. */
  getMinDistanceM(blockIndex: number, origin: Position): number {
    const rowOffset = blockIndex * BLOCK_ROW_LENGTH;
    const lon = (this.blockTable[rowOffset] ?? 0) / UNITS_PER_DEGREE;
    const lat = (this.blockTable[rowOffset + 1] ?? 0) / UNITS_PER_DEGREE;
    return getDistanceM(origin, [lon, lat]) - (this.blockTable[rowOffset + 2] ?? 0);
  }

  /** Decodes only the block's lines whose normalized text matches `linePattern`. */
  async readRecords(blockIndex: number, linePattern: RegExp): Promise<GazetteerRecord[]> {
    const rowOffset = blockIndex * BLOCK_ROW_LENGTH;
    const row = [...this.blockTable.subarray(rowOffset, rowOffset + BLOCK_ROW_LENGTH)] as BlockRow;
    const [, , , offset, length] = row;
    const text = strFromU8(await this.readBytes(offset, length));
    const normalizedLines = normalizeSearchText(text).split('\n');
    return text
      .split('\n')
      .filter((_line, index) => linePattern.test(normalizedLines[index] ?? ''))
      .map((line) => decodeRecord(line, row, this.header.categories));
  }

  /** The first posting of the first key that is not below `minKey`. */
  private async findPostingIndex(minKey: string): Promise<number> {
    const pages = this.header.dictionaryPages;
    const page = pages[findLowerBound(pages, minKey)];
    if (!page) throw new RangeError(`minKey "${minKey}" sorts after the dictionary's last key.`);
    const [, offset, length] = page;
    const entries = JSON.parse(strFromU8(await this.readBytes(offset, length))) as DictionaryPage;
    return entries[findLowerBound(entries, minKey)]?.[1] ?? 0;
  }
}

function findLowerBound(entries: [key: string, ...values: number[]][], minKey: string): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((entries[middle]?.[0] ?? '') < minKey) low = middle + 1;
    else high = middle;
  }
  return low;
}
