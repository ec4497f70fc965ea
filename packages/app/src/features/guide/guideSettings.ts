import * as v from 'valibot';
import { defineSetting, type Setting } from '../../data/SettingsStore';
import { THEME_NAMES } from '../../ui/themes';
import { guide } from './bundledGuide';
import { FONT_STEPS } from './typography';

export const fontStepSetting = defineSetting('guide.fontStep', v.picklist(FONT_STEPS), 2);

export const schemeSetting = defineSetting(
  'guide.scheme',
  v.picklist(['app', ...THEME_NAMES]),
  'app',
);

export const bookmarksSetting = defineSetting('guide.bookmarks', v.array(v.string()), []);

/** Newest first. */
export const recentSectionIdsSetting = defineSetting('guide.recents', v.array(v.string()), []);

/** Block indexes are stored per content version, so an update never moves a check to another item. */
function getSectionKey(sectionId: string, name: string): string {
  return `guide.${guide.version}.${sectionId}.${name}`;
}

export function defineReadingPositionSetting(sectionId: string): Setting<number> {
  return defineSetting(getSectionKey(sectionId, 'blockIndex'), v.number(), 0);
}

const checklistSchema = v.object({ checkedIndexes: v.array(v.number()), updatedAtMs: v.number() });

export function defineChecklistSetting(
  sectionId: string,
): Setting<v.InferOutput<typeof checklistSchema>> {
  return defineSetting(getSectionKey(sectionId, 'checklist'), checklistSchema, {
    checkedIndexes: [],
    updatedAtMs: 0,
  });
}
