import type { GuideSection } from './model';

export interface GuideLocation {
  section: GuideSection;
  blockIndex: number;
}

/** Where `page` begins in each section that has text on it. */
export function findPageLocations(sections: GuideSection[], page: string): GuideLocation[] {
  return sections
    .map((section) => ({
      section,
      blockIndex: section.blocks.findIndex((block) => block.page === page),
    }))
    .filter(({ blockIndex }) => blockIndex >= 0);
}

/** "Page 6", or "Back cover" for a page that has no number. */
export function formatPage(page: string): string {
  return page.endsWith('cover') ? page.charAt(0).toUpperCase() + page.slice(1) : `Page ${page}`;
}

export function formatPageRange({ page, blocks }: GuideSection): string {
  const lastPage = blocks.at(-1)?.page ?? page;
  return lastPage === page ? formatPage(page) : `Pages ${page}–${lastPage}`;
}
