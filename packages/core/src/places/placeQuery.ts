import { splitSearchWords } from '../text/searchWords';
import { findRegionCode } from './regions';

const MAX_QUERY_LENGTH = 100;
const MAX_REGION_WORD_COUNT = 3;

// prettier-ignore
const SYNONYM_GROUPS = [
  ['mount', 'mt'], ['mountain', 'mtn', 'mt'], ['mountains', 'mtns', 'mts'], ['peak', 'pk'],
  ['creek', 'cr', 'ck', 'crk'], ['campground', 'cg'], ['canyon', 'cyn'], ['lake', 'lk'],
  ['fork', 'fk'], ['ridge', 'rdg'], ['spring', 'spg'], ['springs', 'spgs'], ['point', 'pt'],
  ['meadow', 'mdw'], ['meadows', 'mdws'], ['reservoir', 'res', 'rsvr'], ['river', 'riv', 'rvr'],
  ['valley', 'vly'], ['saint', 'st'], ['sainte', 'ste'], ['fort', 'ft'], ['station', 'sta', 'stn'],
  ['trailhead', 'th'], ['lookout', 'lo'], ['junction', 'jct'],
  ['north', 'n'], ['south', 's'], ['east', 'e'], ['west', 'w'],
];

/** Matches a word that starts with `prefix` or equals one of `wholeWords`. */
interface QueryTerm {
  prefix: string;
  wholeWords: string[];
}

export interface PlaceQuery {
  terms: QueryTerm[];
  regionCode?: string;
}

/** An exact match has the query's words in full and no others. */
export type MatchMode = 'exact' | 'prefix';

function buildTerm(word: string): QueryTerm {
  const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
  return { prefix: word, wholeWords: [...new Set([word, ...synonyms])] };
}

/** Each reading of `text`. "Pine ca" can be the start of Pine Canyon, or Pine in California. */
export function parsePlaceQueries(text: string): PlaceQuery[] {
  const words = splitSearchWords(
    text.slice(0, MAX_QUERY_LENGTH).replace(/,\s*(?:united states|usa?|canada)\s*$/i, ''),
  );
  if (words.join('').length < 2) return [];

  const queries: PlaceQuery[] = [{ terms: words.map(buildTerm) }];
  for (let count = 1; count <= MAX_REGION_WORD_COUNT && count < words.length; count++) {
    const regionCode = findRegionCode(words.slice(-count).join(' '));
    if (regionCode) queries.push({ terms: words.slice(0, -count).map(buildTerm), regionCode });
  }
  return queries;
}

export function isNameMatch(name: string, { terms }: PlaceQuery, mode: MatchMode): boolean {
  const words = splitSearchWords(name);
  if (mode === 'exact' && words.length !== terms.length) return false;
  return terms.every(({ prefix, wholeWords }) =>
    words.some(
      (word) => wholeWords.includes(word) || (mode === 'prefix' && word.startsWith(prefix)),
    ),
  );
}
