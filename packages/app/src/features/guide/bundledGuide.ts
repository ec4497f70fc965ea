import { GuideSearch } from '@wildland/core/guide/GuideSearch';
import type { Guide, GuideChapter, GuideSection } from '@wildland/core/guide/model';
import guideJson from '../../../generated/guide.json';

export const guide = guideJson as Guide;

export const guideSearch = new GuideSearch(guide);

export const GUIDE_SOURCE_LABEL =
  guide.source === 'official'
    ? `NWCG PMS 461 · ${guide.edition}`
    : 'Field reference, based on PMS 461; not the official text';

export function findChapter(chapterId: string): GuideChapter | undefined {
  return guide.chapters.find(({ id }) => id === chapterId);
}

export function findSection(sectionId: string): GuideSection | undefined {
  return guide.sections.find(({ id }) => id === sectionId);
}

/** Skips an id that an update of the guide has removed. */
export function findSections(sectionIds: string[]): GuideSection[] {
  return sectionIds.flatMap((id) => findSection(id) ?? []);
}

export function listChapterSections(chapterId: string): GuideSection[] {
  return guide.sections.filter((section) => section.chapterId === chapterId);
}
