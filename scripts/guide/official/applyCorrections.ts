import { getDraftText, type DraftBlock } from './draftBlock';

export type Transform = (selectedBlocks: DraftBlock[], allBlocks: DraftBlock[]) => DraftBlock[];

/** Keyed by text, not by object number or position, so that it survives a re-saved file. */
export type Correction = [
  page: string,
  textPrefix: string,
  blockCount: number,
  transform: Transform,
];

export const REST_OF_PAGE = Infinity;

export function findBlock(blocks: DraftBlock[], page: string, textPrefix: string): DraftBlock {
  const match = blocks.find(
    (block) => block.page === page && getDraftText(block).startsWith(textPrefix),
  );
  if (!match) throw new Error(`No block on page ${page} starts with "${textPrefix}".`);
  return match;
}

export function applyCorrections(blocks: DraftBlock[], corrections: Correction[]): DraftBlock[] {
  const correctedBlocks = [...blocks];
  for (const [page, textPrefix, blockCount, transform] of corrections) {
    const index = correctedBlocks.indexOf(findBlock(correctedBlocks, page, textPrefix));
    const selectedBlocks = correctedBlocks
      .slice(index, index + blockCount)
      .filter((block) => block.page === page);
    correctedBlocks.splice(
      index,
      selectedBlocks.length,
      ...transform(selectedBlocks, correctedBlocks),
    );
  }
  return correctedBlocks;
}
