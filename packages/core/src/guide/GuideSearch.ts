import type MiniSearch from 'minisearch';
import { sumValues } from '../sumValues';
import type { Guide, GuideSection } from './model';
import { findPageLocations } from './pages';
import { parseSearchIndex } from './searchIndex';
import { extractQueryTerms, parsePageQuery } from './searchQuery';
import { findTermMatches, isSingleLetter, MATCH_TIERS, type TermMatch } from './termMatches';

export interface GuideSearchResult {
  section: GuideSection;
  /** The terms to highlight. */
  terms: string[];
  /** Where to open, if not at the best match: the start of a cited page, or 0 for a title match. */
  blockIndex?: number;
}

export class GuideSearch {
  private index: MiniSearch | undefined;
  /** The latest query's matches, so that a keystroke searches only for the term that it changed. */
  private matchesByTerm = new Map<string, Map<number, TermMatch>>();

  constructor(private readonly guide: Pick<Guide, 'sections' | 'serializedSearchIndex'>) {}

  /** Parses the index once. Call it when the search field gains focus, ahead of the first key. */
  loadIndex(): MiniSearch {
    this.index ??= parseSearchIndex(this.guide.serializedSearchIndex);
    return this.index;
  }

  /** Ranks title matches first, shortest title first, then keyword and text matches by score. */
  search(text: string): GuideSearchResult[] {
    const { sections } = this.guide;
    const page = parsePageQuery(text);
    if (page !== undefined) {
      return findPageLocations(sections, page).map((location) => ({ ...location, terms: [] }));
    }

    this.matchesByTerm = new Map(
      extractQueryTerms(text).map((term) => [
        term,
        this.matchesByTerm.get(term) ?? findTermMatches(this.loadIndex(), term),
      ]),
    );
    const matches = sections.flatMap((section, sectionIndex) => {
      const match = this.combineTermMatches(sectionIndex);
      return match ? { section, match } : [];
    });
    const titleResults = matches
      .filter(({ match }) => match.tier === MATCH_TIERS.title)
      .sort((a, b) => a.section.title.length - b.section.title.length)
      .map(({ section, match }) => ({ section, terms: match.terms, blockIndex: 0 }));
    const otherResults = matches
      .filter(({ match }) => match.tier !== MATCH_TIERS.title)
      .sort((a, b) => a.match.tier - b.match.tier || b.match.score - a.match.score)
      .map(({ section, match }) => ({ section, terms: match.terms }));
    return [...titleResults, ...otherResults];
  }

  /** Null if the section lacks a term. A missing single letter only lowers it to the text tier. */
  private combineTermMatches(sectionIndex: number): TermMatch | null {
    const matches: TermMatch[] = [];
    for (const [term, matchesBySection] of this.matchesByTerm) {
      const match = matchesBySection.get(sectionIndex);
      if (match) matches.push(match);
      else if (!isSingleLetter(term)) return null;
    }
    if (matches.length === 0) return null;

    const hasEveryTerm = matches.length === this.matchesByTerm.size;
    return {
      tier: hasEveryTerm ? Math.max(...matches.map(({ tier }) => tier)) : MATCH_TIERS.text,
      score: sumValues(matches.map(({ score }) => score)),
      terms: [...new Set(matches.flatMap(({ terms }) => terms))],
    };
  }
}
