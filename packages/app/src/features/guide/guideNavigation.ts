import { router } from 'expo-router';

interface SectionTarget {
  /** The block to open at. Without it, the section opens where it was last read. */
  blockIndex?: number;
  /** Search terms to highlight. */
  terms?: string[];
}

export function openGuideSection(
  sectionId: string,
  { blockIndex, terms }: SectionTarget = {},
): void {
  router.push({
    pathname: '/guide/[sectionId]',
    params: { sectionId, block: blockIndex, terms: terms?.join(' ') },
  });
}
