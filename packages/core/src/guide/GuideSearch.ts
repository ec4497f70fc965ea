import type MiniSearch from 'minisearch';
import type { Guide, GuideSection } from './model';
import { findPageLocations } from './pages';
import { parseSearchIndex } from './searchIndex';
import { buildQueries, parsePageQuery } from './searchQuery';

export interface GuideSearchResult {
  section: GuideSection;
  /** The section's own terms that matched, after completion and typo correction. */
  terms: string[];
  /** Where to open, if not at the best match: the start of a cited page, or 0 for a title match. */
  blockIndex?: number;
}

export class GuideSearch {
  private index: MiniSearch | undefined;

  constructor(private readonly guide: Pick<Guide, 'sections' | 'serializedSearchIndex'>) {}

  /** Parses the index once. Call it when the search field gains focus, ahead of the first key. */
  loadIndex(): MiniSearch {
    this.index ??= parseSearchIndex(this.guide.serializedSearchIndex);
    return this.index;
  }

  /** Ranks title matches first, then keyword matches, then matches in the text. */
  search(text: string): GuideSearchResult[] {
    const { sections } = this.guide;
    const page = parsePageQuery(text);
    if (page !== undefined) {
      return findPageLocations(sections, page).map((location) => ({ ...location, terms: [] }));
    }

    const index = this.loadIndex();
    const { titleQuery, textQuery } = buildQueries(index, text);
    const titleMatches = index.search(titleQuery, { fields: ['title'] });
    const matches = [
      ...titleMatches,
      ...index.search(titleQuery, { fields: ['title', 'keywords'] }),
      ...index.search(textQuery),
    ];
    // A Map keeps each section's first rank and its last, most complete, list of terms.
    const termsById = new Map(matches.map(({ id, terms }) => [Number(id), terms]));
    return [...termsById].flatMap(([id, terms], rank) => {
      const section = sections[id];
      const blockIndex = rank < titleMatches.length ? 0 : undefined;
      return section ? { section, terms, blockIndex } : [];
    });
  }
}
