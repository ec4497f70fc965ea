import { getRunsText } from './blockText';
import type { TextRun } from './model';
import { findTermRanges } from './terms';
import { splitRuns } from './textRanges';

export interface HighlightedRun extends TextRun {
  isHighlighted?: boolean;
}

export function highlightTerms(runs: TextRun[], terms: ReadonlySet<string>): HighlightedRun[] {
  if (terms.size === 0) return runs;
  return splitRuns(runs, findTermRanges(getRunsText(runs), terms)).map(({ run, range }) =>
    range ? { ...run, isHighlighted: true } : run,
  );
}
