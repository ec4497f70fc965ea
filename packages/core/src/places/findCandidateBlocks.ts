import type { GazetteerFile, PostingRange } from './GazetteerFile';
import { buildRegionKey, buildWordKey } from './gazetteerFormat';
import type { MatchMode, PlaceQuery } from './placeQuery';

/** Reading and checking one block takes about as long as scanning this many postings. */
const POSTINGS_PER_BLOCK_READ = 500;

/** For each condition of the query, the key prefixes of which a record must have one. */
function listKeyPrefixes({ terms, regionCode }: PlaceQuery, mode: MatchMode): string[][] {
  const wordPrefixes = terms.map(({ prefix, wholeWords }) =>
    mode === 'exact'
      ? wholeWords.map((word) => buildWordKey(word, terms.length))
      : [
          prefix,
          ...wholeWords.filter((word) => !word.startsWith(prefix)).map((word) => `${word} `),
        ],
  );
  return regionCode ? [...wordPrefixes, [buildRegionKey(regionCode)]] : wordPrefixes;
}

function countPostings(ranges: PostingRange[]): number {
  return ranges.reduce((count, [startIndex, endIndex]) => count + endIndex - startIndex, 0);
}

/** The indexes of a superset of the blocks that hold a match for `query`. */
export async function findCandidateBlocks(
  file: GazetteerFile,
  query: PlaceQuery,
  mode: MatchMode,
): Promise<number[]> {
  const conditions = await Promise.all(
    listKeyPrefixes(query, mode).map((prefixes) =>
      Promise.all(prefixes.map((prefix) => file.findPostingRange(prefix))),
    ),
  );
  conditions.sort((a, b) => countPostings(a) - countPostings(b));

  const metConditionCounts = new Uint8Array(file.blockCount);
  let candidates: number[] = [];
  for (const [conditionIndex, ranges] of conditions.entries()) {
    if (conditionIndex > 0 && countPostings(ranges) > candidates.length * POSTINGS_PER_BLOCK_READ)
      break;
    candidates = [];
    for (const range of ranges) {
      (await file.readPostings(range)).forEach((blockIndex) => {
        if (metConditionCounts[blockIndex] !== conditionIndex) return;
        metConditionCounts[blockIndex] = conditionIndex + 1;
        candidates.push(blockIndex);
      });
    }
  }
  return candidates;
}
