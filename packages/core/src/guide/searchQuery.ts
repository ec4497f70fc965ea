import { extractTerms } from './terms';

export const MAX_QUERY_LENGTH = 80;

const PAGE_QUERY_PATTERN = /^(?:p|pg|page)(?:[. ]*(\d+)|[. ]+([ivx]+))$/;
const STOP_WORDS = new Set(
  'a an and do for how i in is of on or s the to what when with'.split(' '),
);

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
