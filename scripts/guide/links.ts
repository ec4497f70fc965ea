import type { GuideBlock, GuideLink, TextRun } from '@wildland/core/guide/model';
import { splitRuns } from '@wildland/core/guide/textRanges';
import { findMatchRanges } from './runs';

const LINK_PATTERN =
  /\bpage (?<page>\d+|[ivx]+)\b|(?<phoneNumber>\b1-\d{3}-\d{3}-\d{4})|https:\/\/\S*[\w/]/g;

function createLink({ 0: text, groups }: RegExpExecArray): GuideLink {
  if (groups?.page) return { type: 'page', page: groups.page };
  return { type: 'url', url: groups?.phoneNumber ? `tel:+${text.replaceAll('-', '')}` : text };
}

function addLinksToRuns(runs: TextRun[]): TextRun[] {
  return splitRuns(runs, findMatchRanges(runs, LINK_PATTERN)).map(({ run, range }) =>
    range ? { ...run, link: createLink(range.match) } : run,
  );
}

/** Turns page references, phone numbers and web addresses into links. */
export function addLinks(block: GuideBlock): GuideBlock {
  switch (block.type) {
    case 'figure':
      return block;
    case 'table':
      return { ...block, rows: block.rows.map((cells) => cells.map(addLinksToRuns)) };
    default:
      return { ...block, runs: addLinksToRuns(block.runs) };
  }
}
