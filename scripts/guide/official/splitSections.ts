import { getBlockText } from '@wildland/core/guide/blockText';
import type { GuideBlock, GuideSection } from '@wildland/core/guide/model';
import type { SectionEntry } from '../contents';

/** Finds each title by page and text, since several titles are tagged as paragraphs. */
export function splitSections(blocks: GuideBlock[], entries: SectionEntry[]): GuideSection[] {
  const titles = entries.map((entry) => {
    const index = blocks.findIndex(
      (block) =>
        block.page === entry.page &&
        getBlockText(block).toLowerCase() === entry.title.toLowerCase(),
    );
    if (index < 0) throw new Error(`Page ${entry.page} has no title "${entry.title}".`);
    return { entry, index };
  });
  return titles.map(({ entry, index }) => {
    const laterIndexes = titles.map((title) => title.index).filter((other) => other > index);
    return { ...entry, blocks: blocks.slice(index + 1, Math.min(...laterIndexes)) };
  });
}
