import { getRunsText } from '@wildland/core/guide/blockText';
import type { TextRun } from '@wildland/core/guide/model';
import { splitRuns, type TextRange } from '@wildland/core/guide/textRanges';

export function createRuns(text: string | number): TextRun[] {
  return [{ text: String(text) }];
}

/** Matches the global `pattern` against the joined text, so a match may span runs. */
export function findMatchRanges(
  runs: TextRun[],
  pattern: RegExp,
): (TextRange & { match: RegExpExecArray })[] {
  return [...getRunsText(runs).matchAll(pattern)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    match,
  }));
}

/** Drops empty runs and joins neighbors of the same style. Links are added after this step. */
export function mergeRuns(runs: TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const run of runs.filter(({ text }) => text !== '')) {
    const previousRun = mergedRuns.at(-1);
    if (previousRun && previousRun.isBold === run.isBold && previousRun.isItalic === run.isItalic) {
      previousRun.text += run.text;
    } else {
      mergedRuns.push({ ...run });
    }
  }
  return mergedRuns;
}

export function removeMatches(runs: TextRun[], pattern: RegExp): TextRun[] {
  const pieces = splitRuns(runs, findMatchRanges(runs, pattern));
  return mergeRuns(pieces.filter(({ range }) => !range).map(({ run }) => run));
}
