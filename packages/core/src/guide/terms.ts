import type { TextRange } from './textRanges';

const WORD_PATTERN = /\d{1,3}(?:,\d{3})+|[a-z0-9]+/gi;

/** Lowercases `word` and removes a plural ending or thousands separators. */
function normalizeWord(word: string): string {
  const term = word.toLowerCase();
  if (term.length <= 3) return term;
  if (term.endsWith('ies')) return `${term.slice(0, -3)}y`;
  if (term.endsWith('s') && !term.endsWith('ss')) return term.slice(0, -1);
  return term.replaceAll(',', '');
}

export function extractTerms(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).map(normalizeWord);
}

/** Where `terms` occur in `text`. Consecutive words, such as "safety zone", form one range. */
export function findTermRanges(text: string, terms: ReadonlySet<string>): TextRange[] {
  const ranges: TextRange[] = [];
  for (const { 0: word, index: start } of text.matchAll(WORD_PATTERN)) {
    if (!terms.has(normalizeWord(word))) continue;
    const end = start + word.length;
    const previousRange = ranges.at(-1);
    if (previousRange?.end === start - 1) previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
