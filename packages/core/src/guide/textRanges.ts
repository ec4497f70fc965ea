import type { TextRun } from './model';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/**
 * Splits `runs` at the edges of `ranges`, and pairs each piece with the range that contains it.
 * Offsets are into the runs' joined text. `ranges` must be sorted and must not overlap.
 */
export function splitRuns<Range extends TextRange>(
  runs: TextRun[],
  ranges: Range[],
): { run: TextRun; range: Range | undefined }[] {
  const edges = ranges.flatMap(({ start, end }) => [start, end]);
  let runEnd = 0;
  return runs.flatMap((run) => {
    const runStart = runEnd;
    runEnd += run.text.length;
    const starts = [runStart, ...edges.filter((edge) => edge > runStart && edge < runEnd)];
    return starts.map((start, index) => {
      const end = starts[index + 1] ?? runEnd;
      return {
        run: { ...run, text: run.text.slice(start - runStart, end - runStart) },
        range: ranges.find((range) => range.start <= start && start < range.end),
      };
    });
  });
}
