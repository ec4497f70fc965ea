import { strToU8 } from 'fflate';
import { getBounds, getBoundsCenter } from '../geo/bounds';
import { getDistanceM, RADIANS_PER_DEGREE } from '../geo/sphere';
import type { Bounds, Position } from '../model/geometry';
import { splitSearchWords } from '../text/searchWords';
import {
  buildRegionKey,
  buildWordKey,
  encodeRecord,
  END_KEY,
  UNITS_PER_DEGREE,
  type BlockRow,
  type ByteRange,
  type DictionaryPage,
  type GazetteerHeader,
  type GazetteerRecord,
} from './gazetteerFormat';

const MAX_BLOCK_SIZE = 32;
// Postings are 16-bit block indexes.
const MAX_RECORD_COUNT = MAX_BLOCK_SIZE * 2 ** 16;
const DICTIONARY_PAGE_SIZE = 96;

type AppendBytes = (bytes: Uint8Array) => ByteRange;

function getRecordBounds(records: GazetteerRecord[]): Bounds {
  return getBounds({ type: 'LineString', coordinates: records.map(({ position }) => position) });
}

/** Halves `records` across their longer extent until each part fits a block. */
function partitionRecords(records: GazetteerRecord[]): GazetteerRecord[][] {
  if (records.length <= MAX_BLOCK_SIZE) return [records];
  const [west, south, east, north] = getRecordBounds(records);
  const widthDeg = (east - west) * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const axis = widthDeg > north - south ? 0 : 1;
  const sortedRecords = [...records].sort((a, b) => a.position[axis] - b.position[axis]);
  const middle = Math.ceil(records.length / 2);
  return [sortedRecords.slice(0, middle), sortedRecords.slice(middle)].flatMap(partitionRecords);
}

function writeBlock(
  records: GazetteerRecord[],
  categories: string[],
  appendBytes: AppendBytes,
): BlockRow {
  const [centerLon, centerLat] = getBoundsCenter(getRecordBounds(records));
  const centerX = Math.round(centerLon * UNITS_PER_DEGREE);
  const centerY = Math.round(centerLat * UNITS_PER_DEGREE);
  const center: Position = [centerX / UNITS_PER_DEGREE, centerY / UNITS_PER_DEGREE];
  const radiusM = Math.max(...records.map(({ position }) => getDistanceM(center, position)));
  const lines = records.map((record) => encodeRecord(record, [centerX, centerY], categories));
  // The added meter covers the rounding of each record's position.
  return [centerX, centerY, Math.ceil(radiusM) + 1, ...appendBytes(strToU8(lines.join('\n')))];
}

function buildIndex(blocks: GazetteerRecord[][]): {
  dictionary: DictionaryPage;
  postings: number[];
} {
  const blockIndexesByKey = new Map<string, number[]>([[END_KEY, []]]);
  for (const [blockIndex, records] of blocks.entries()) {
    const keys = records.flatMap(({ name, regionCode }) => [
      ...splitSearchWords(name).map((word, _index, words) => buildWordKey(word, words.length)),
      buildRegionKey(regionCode),
    ]);
    for (const key of new Set(keys)) {
      const blockIndexes = blockIndexesByKey.get(key) ?? [];
      blockIndexes.push(blockIndex);
      blockIndexesByKey.set(key, blockIndexes);
    }
  }

  const dictionary: DictionaryPage = [];
  const postings: number[] = [];
  for (const key of [...blockIndexesByKey.keys()].sort()) {
    dictionary.push([key, postings.length]);
    for (const blockIndex of blockIndexesByKey.get(key) ?? []) postings.push(blockIndex);
  }
  return { dictionary, postings };
}

function writeDictionary(
  dictionary: DictionaryPage,
  appendBytes: AppendBytes,
): GazetteerHeader['dictionaryPages'] {
  const pageCount = Math.ceil(dictionary.length / DICTIONARY_PAGE_SIZE);
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const startIndex = pageIndex * DICTIONARY_PAGE_SIZE;
    const page = dictionary.slice(startIndex, startIndex + DICTIONARY_PAGE_SIZE);
    return [page.at(-1)?.[0] ?? END_KEY, ...appendBytes(strToU8(JSON.stringify(page)))];
  });
}

/** Returns the file's bytes as consecutive chunks. */
export function encodeGazetteer(records: GazetteerRecord[]): Uint8Array[] {
  if (records.length === 0 || records.length > MAX_RECORD_COUNT) {
    throw new RangeError(`Expected 1 to ${MAX_RECORD_COUNT} records, got ${records.length}.`);
  }
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const appendBytes: AppendBytes = (bytes) => {
    chunks.push(bytes);
    byteCount += bytes.length;
    return [byteCount - bytes.length, bytes.length];
  };

  const categories = [...new Set(records.map(({ category }) => category))];
  const blocks = partitionRecords(records);
  const blockTable = blocks.flatMap((block) => writeBlock(block, categories, appendBytes));
  const { dictionary, postings } = buildIndex(blocks);
  const header: GazetteerHeader = {
    categories,
    blockTable: appendBytes(new Uint8Array(Int32Array.from(blockTable).buffer)),
    postings: appendBytes(new Uint8Array(Uint16Array.from(postings).buffer)),
    dictionaryPages: writeDictionary(dictionary, appendBytes),
  };
  const headerBytes = strToU8(JSON.stringify(header));
  return [new Uint8Array(Uint32Array.of(headerBytes.length).buffer), headerBytes, ...chunks];
}
