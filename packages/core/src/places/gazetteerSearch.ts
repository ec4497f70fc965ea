import FlatQueue from 'flatqueue';
import { getDistanceM } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { findCandidateBlocks } from './findCandidateBlocks';
import { GazetteerFile, type ReadBytes } from './GazetteerFile';
import type { GazetteerRecord } from './gazetteerFormat';
import { isNameMatch, parsePlaceQueries, type MatchMode, type PlaceQuery } from './placeQuery';
import type { Place, PlaceSearch } from './placeSearch';
import { getCountryName } from './regions';

const MAX_RESULT_COUNT = 20;
// Few enough that distant places named exactly "Pine" cannot displace a nearby Pine Flat.
const GUARANTEED_EXACT_COUNT = 3;
const CONTIGUOUS_US_CENTER: Position = [-98.58, 39.83];

interface Match {
  record: GazetteerRecord;
  distanceM: number;
  isExact: boolean;
}

/** Reads blocks outward from `origin` until none can hold a nearer match. */
async function findNearestMatches(
  file: GazetteerFile,
  query: PlaceQuery,
  mode: MatchMode,
  origin: Position,
): Promise<Match[]> {
  const maxCount = mode === 'exact' ? GUARANTEED_EXACT_COUNT : MAX_RESULT_COUNT;
  const blockQueue = new FlatQueue<number>();
  for (const blockIndex of await findCandidateBlocks(file, query, mode)) {
    blockQueue.push(blockIndex, file.getMinDistanceM(blockIndex, origin));
  }
  const linePattern = new RegExp(
    `^${query.terms.map(({ wholeWords }) => `(?=.*(?:${wholeWords.join('|')}))`).join('')}`,
  );

  const matches: Match[] = [];
  while ((blockQueue.peekValue() ?? Infinity) < (matches[maxCount - 1]?.distanceM ?? Infinity)) {
    for (const record of await file.readRecords(blockQueue.pop() ?? 0, linePattern)) {
      if (query.regionCode && record.regionCode !== query.regionCode) continue;
      if (!isNameMatch(record.name, query, mode)) continue;
      const distanceM = getDistanceM(origin, record.position);
      matches.push({ record, distanceM, isExact: isNameMatch(record.name, query, 'exact') });
      matches.sort((a, b) => a.distanceM - b.distanceM).splice(maxCount);
    }
  }
  return matches;
}

function buildPlace({ name, category, regionCode, position }: GazetteerRecord): Place {
  const formatted = `${name}, ${regionCode}, ${getCountryName(regionCode)}`;
  return { formatted, lat: position[1], lon: position[0], category };
}

function rankMatches(matches: Match[]): Place[] {
  const places = matches
    .sort((a, b) => Number(b.isExact) - Number(a.isExact) || a.distanceM - b.distanceM)
    .map(({ record }) => buildPlace(record));
  const uniquePlaces = new Map(places.map((place) => [JSON.stringify(place), place]));
  return [...uniquePlaces.values()].slice(0, MAX_RESULT_COUNT);
}

/** `openAsset` is called on the first search, and again on the next search if opening fails. */
export function createGazetteerSearch(openAsset: () => Promise<ReadBytes>): PlaceSearch {
  let filePromise: Promise<GazetteerFile> | undefined;

  function openFile(): Promise<GazetteerFile> {
    filePromise ??= openAsset()
      .then((readBytes) => GazetteerFile.open(readBytes))
      .catch((error: unknown) => {
        filePromise = undefined;
        throw error;
      });
    return filePromise;
  }

  return {
    async search(text, origin = CONTIGUOUS_US_CENTER) {
      const queries = parsePlaceQueries(text);
      if (queries.length === 0) return [];
      const file = await openFile();
      const matches = await Promise.all(
        queries.flatMap((query) => [
          findNearestMatches(file, query, 'exact', origin),
          findNearestMatches(file, query, 'prefix', origin),
        ]),
      );
      return rankMatches(matches.flat());
    },
  };
}
