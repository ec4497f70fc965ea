import { getBlockText } from './blockText';
import type { GuideSearchResult } from './GuideSearch';
import type { GuideBlock } from './model';
import { extractTerms, findTermRanges } from './terms';

const MAX_LEADING_LENGTH = 80;
const MAX_SNIPPET_LENGTH = 200;

export interface Snippet {
  /** The block that `text` is from, at which the reader opens. */
  blockIndex: number;
  text: string;
}

/** The index of the first block that has the most of `terms`. */
function findBestBlockIndex(blocks: GuideBlock[], terms: string[]): number {
  let best = { blockIndex: 0, termCount: 0 };
  for (const [blockIndex, block] of blocks.entries()) {
    if (best.termCount === terms.length) break;
    const blockTerms = extractTerms(getBlockText(block));
    const termCount = terms.filter((term) => blockTerms.includes(term)).length;
    if (termCount > best.termCount) best = { blockIndex, termCount };
  }
  return best.blockIndex;
}

/** Prefers the start of the sentence, so that an opening "Do not" is not cut off. */
function findExcerptStart(text: string, matchStart: number): number {
  const sentenceStart =
    /^.*(?:[.!?] (?=[A-Z])|· )/.exec(text.slice(0, matchStart + 1))?.[0].length ?? 0;
  return Math.max(sentenceStart, text.lastIndexOf(' ', matchStart - MAX_LEADING_LENGTH) + 1);
}

/** Separate from the search, so that only the results on screen pay for a snippet. */
export function buildSnippet({ section, terms, ...result }: GuideSearchResult): Snippet {
  const blockIndex = result.blockIndex ?? findBestBlockIndex(section.blocks, terms);
  const blockCount = section.blocks[blockIndex]?.type === 'heading' ? 2 : 1;
  const blocks = section.blocks.slice(blockIndex, blockIndex + blockCount);
  const text = blocks.map(getBlockText).join(' · ').replaceAll('\n', ' ');
  const matchStart = findTermRanges(text, new Set(terms))[0]?.start ?? 0;
  const start = findExcerptStart(text, matchStart);
  const excerpt = text.slice(start, start + MAX_SNIPPET_LENGTH);
  const isTruncated = start + excerpt.length < text.length;
  return { blockIndex, text: `${start > 0 ? '…' : ''}${excerpt}${isTruncated ? '…' : ''}` };
}
