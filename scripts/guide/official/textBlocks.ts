import { getRunsText } from '@wildland/core/guide/blockText';
import type { GuideBlock, TextRun } from '@wildland/core/guide/model';
import { removeMatches } from '../runs';

const LIST_MARKER_PATTERN = /^(\d+\.|[•○o□☐\uf0a7–−-]) /g;
const MAX_HEADING_LENGTH = 66;

/** Joins printed lines. A line that ends in a hyphen or a slash continues without a space. */
export function unwrapLines(runs: TextRun[]): TextRun[] {
  const joinedRuns = removeMatches(runs, /(?<=\S[-/])\n/g);
  return removeMatches(joinedRuns, /^\s+|\s+$|(?<=\s)\s+/g).map((run) => ({
    ...run,
    text: run.text.replaceAll('\n', ' '),
  }));
}

/** Goes by what is printed, since the book tags many list items and all subheadings as paragraphs. */
export function createTextBlock(page: string, runs: TextRun[]): GuideBlock {
  const text = getRunsText(runs);
  const label = text.match(LIST_MARKER_PATTERN)?.[0].trim();
  if (label) {
    return {
      type: 'listItem',
      page,
      depth: 0,
      label,
      runs: removeMatches(runs, LIST_MARKER_PATTERN),
    };
  }
  const isAllBold = runs.every((run) => run.isBold === true || !/\w/.test(run.text));
  if (!isAllBold) return { type: 'paragraph', page, runs };
  if (text.length > MAX_HEADING_LENGTH) return { type: 'callout', page, runs };
  return { type: 'heading', page, level: 1, runs: [{ text }] };
}

/** The hidden text that starts a chapter, such as "AVIATI ON (blue pages)". */
export function isChapterBanner(text: string): boolean {
  return /^[A-Z]+\([a-z]+pages\)$/.test(text.replaceAll(' ', ''));
}
