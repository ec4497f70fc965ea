import type MiniSearch from 'minisearch';
import type { Query } from 'minisearch';
import { extractTerms } from './terms';

export const MAX_QUERY_LENGTH = 80;

const PAGE_QUERY_PATTERN = /^(?:p|pg|page)(?:[. ]*(\d+)|[. ]+([ivx]+))$/;
const STOP_WORDS = new Set(
  'a an and do for how i in is of on or s the to what when with'.split(' '),
);
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** The page that `text` cites, as in "p 6", "pg. 6" or "page xi". */
export function parsePageQuery(text: string): string | undefined {
  const match = PAGE_QUERY_PATTERN.exec(text.trim().toLowerCase());
  return match?.[1] ?? match?.[2];
}

/** Stop words are kept only if there is nothing else, since "to" may be the start of "torch". */
export function extractQueryTerms(text: string): string[] {
  const terms = [...new Set(extractTerms(text.slice(0, MAX_QUERY_LENGTH)))];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Edit distance counts two swapped letters as two edits, although they are one typo. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function buildTermQuery(index: MiniSearch, term: string): Query {
  // A number must match exactly: "100 feet" must not find 1,000 feet or 150 feet.
  if (/^\d+$/.test(term)) return term;
  const prefixQuery: Query = { queries: [term], prefix: true };
  const isCorrectable = term.length >= MIN_LENGTH_FOR_ONE_EDIT;
  if (!isCorrectable || index.search(prefixQuery).length > 0) return prefixQuery;
  return {
    combineWith: 'OR',
    queries: [
      { queries: [term], fuzzy: term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1 },
      { queries: listTranspositions(term), prefix: true },
    ],
  };
}

/** Requires every term. Only a term that starts no word of the guide is treated as a typo. */
export function buildQuery(index: MiniSearch, terms: string[]): Query {
  return { combineWith: 'AND', queries: terms.map((term) => buildTermQuery(index, term)) };
}
