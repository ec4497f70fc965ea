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
function extractQueryTerms(text: string): string[] {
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

function findCorrections(index: MiniSearch, term: string): string[] {
  const matches = [
    ...index.search(term, { fuzzy: term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1 }),
    ...index.search({ queries: listTranspositions(term), prefix: true }),
  ];
  return [...new Set(matches.flatMap(({ terms }) => terms))];
}

function buildTermQuery(index: MiniSearch, term: string): Query {
  // A number must match exactly: "100 feet" must not find 1,000 feet or 150 feet.
  if (/^\d+$/.test(term)) return term;
  const prefixQuery: Query = { queries: [term], prefix: true };
  const isTypo = term.length >= MIN_LENGTH_FOR_ONE_EDIT && index.search(prefixQuery).length === 0;
  return isTypo ? { combineWith: 'OR', queries: findCorrections(index, term) } : prefixQuery;
}

/**
 * Both queries require every term, except that `textQuery` leaves out single letters, which start
 * a word in nearly every section's text.
 */
export function buildQueries(
  index: MiniSearch,
  text: string,
): { titleQuery: Query; textQuery: Query } {
  const titleQueries: Query[] = [];
  const textQueries: Query[] = [];
  for (const term of extractQueryTerms(text)) {
    const query = buildTermQuery(index, term);
    titleQueries.push(query);
    if (!/^[a-z]$/.test(term)) textQueries.push(query);
  }
  return {
    titleQuery: { combineWith: 'AND', queries: titleQueries },
    textQuery: { combineWith: 'AND', queries: textQueries },
  };
}
