import { getRunsText } from '@wildland/core/guide/blockText';
import type { GuideSymbol, TextRun } from '@wildland/core/guide/model';
import { readDrawing } from '../drawings';
import { createRuns, removeMatches } from '../runs';
import { findBlock, type Transform } from './applyCorrections';
import { getDraftText, type DraftBlock } from './draftBlock';

export function getRuns(block: DraftBlock): TextRun[] {
  if ('runs' in block) return block.runs;
  throw new Error(`Expected text on page ${block.page}, found a ${block.type} block.`);
}

export const removeBlocks: Transform = () => [];

export const convertToCallouts: Transform = (blocks) =>
  blocks.map((block) => ({ type: 'callout', page: block.page, runs: getRuns(block) }));

export const convertToParagraphs: Transform = (blocks) =>
  blocks.map((block) => ({ type: 'paragraph', page: block.page, runs: getRuns(block) }));

/** Applies to each selected block whose text matches `pattern`. */
export function convertToHeadings(level: 1 | 2, pattern = /./): Transform {
  return (blocks) =>
    blocks.map((block) => {
      const text = getDraftText(block);
      if (block.type === 'listItem' || !pattern.test(text)) return block;
      return { type: 'heading', page: block.page, level, runs: createRuns(text) };
    });
}

/** `marker` decides the depth, as a printed one would. */
export function convertToListItems(marker: string): Transform {
  return (blocks) =>
    blocks.map((block) => ({
      type: 'listItem',
      page: block.page,
      depth: 0,
      label: marker,
      runs: getRuns(block),
    }));
}

/**
 * Makes each block's first word the label of a list item. `symbols` names a drawing for the first
 * words, or list markers, that stand for a sign.
 */
export function convertToLegend(symbols: Record<string, GuideSymbol> = {}): Transform {
  return (blocks) =>
    blocks.map((block) => {
      if (block.type === 'listItem')
        return { ...block, label: '', symbol: symbols[block.label ?? ''] };
      const [label = ''] = getRunsText(getRuns(block)).split(' ');
      const runs = removeMatches(getRuns(block), /^\S+ (– )?/g);
      return { type: 'listItem', page: block.page, depth: 0, label, symbol: symbols[label], runs };
    });
}

export const makeCheckable: Transform = (blocks) =>
  blocks.map((block) => (block.type === 'listItem' ? { ...block, isCheckable: true } : block));

export const rotateUpright: Transform = (blocks) =>
  blocks.map((block) => (block.type === 'pdfFigure' ? { ...block, rotationDeg: 270 } : block));

export function replaceWithDrawing(path: string): Transform {
  return (blocks) =>
    blocks.map((block) => ({
      type: 'figure',
      page: block.page,
      description: getDraftText(block),
      ...readDrawing(path),
    }));
}

export const moveLastToFront: Transform = (blocks) => [...blocks.slice(-1), ...blocks.slice(0, -1)];

/** Follows the selected block with a copy of a block from `sourcePage`. */
export function appendCopy(sourcePage: string, textPrefix: string): Transform {
  return (blocks, allBlocks) => {
    const source = findBlock(allBlocks, sourcePage, textPrefix);
    return blocks.flatMap((block) => [block, { ...source, page: block.page }]);
  };
}
