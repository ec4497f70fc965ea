import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { THEME_NAMES } from '../../ui/themes';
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
