import * as v from 'valibot';
import { defineSetting, type Setting } from '../../../data/SettingsStore';
import { guide } from '../bundledGuide';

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
