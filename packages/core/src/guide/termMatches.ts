import type MiniSearch from 'minisearch';
import type { SearchResult } from 'minisearch';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Where a section has a term. A lower tier ranks first. */
export const MATCH_TIERS = { title: 0, keywords: 1, text: 2 };

export interface TermMatch {
  tier: number;
  score: number;
  /** The section's own terms that matched, after completion and typo correction. */
  terms: string[];
}

export function isSingleLetter(term: string): boolean {
  return /^[a-z]$/.test(term);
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
  const results = [
    ...index.search(term, { fuzzy: term.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1 }),
    ...index.search({ queries: listTranspositions(term), prefix: true }),
  ];
  return [...new Set(results.flatMap(({ terms }) => terms))];
}

function searchTerm(index: MiniSearch, term: string): SearchResult[] {
  // A number must match exactly: "100 feet" must not find 1,000 feet or 150 feet.
  if (/^\d+$/.test(term)) return index.search(term);
  // A single letter starts a word in nearly every section's text.
  if (isSingleLetter(term)) {
    return index.search(term, { prefix: true, fields: ['title', 'keywords'] });
  }
  const results = index.search(term, { prefix: true });
  const isTypo = results.length === 0 && term.length >= MIN_LENGTH_FOR_ONE_EDIT;
  return isTypo ? index.search({ queries: findCorrections(index, term) }) : results;
}

function convertResult({ match, score, terms }: SearchResult): TermMatch {
  const fields = Object.values(match).flat();
  if (fields.includes('title')) return { tier: MATCH_TIERS.title, score, terms };
  if (fields.includes('keywords')) return { tier: MATCH_TIERS.keywords, score, terms };
  return { tier: MATCH_TIERS.text, score, terms };
}

/** The sections that match one term of a query, by section index. */
export function findTermMatches(index: MiniSearch, term: string): Map<number, TermMatch> {
  return new Map(
    searchTerm(index, term).map((result) => [Number(result.id), convertResult(result)]),
  );
}
