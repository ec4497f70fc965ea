import { COORDINATE_FORMATS } from '@wildland/core/coordinates/formatCoordinates';
import { UNIT_SYSTEMS } from '@wildland/core/units/quantities';
import { useColorScheme } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { defineSetting } from '../../data/SettingsStore';
import { useRuntime } from '../../runtime/useRuntime';
import { THEME_NAMES, type ThemeName } from '../../ui/themes';

export const themeSetting = defineSetting(
  'theme',
  v.picklist(['system', ...THEME_NAMES]),
  'system',
);

export const fontScaleSetting = defineSetting('fontScale', v.picklist([1, 1.3, 2]), 1);

export const unitSystemSetting = defineSetting('unitSystem', v.picklist(UNIT_SYSTEMS), 'us');

export const coordinateFormatSetting = defineSetting(
  'coordinateFormat',
  v.picklist(COORDINATE_FORMATS),
  'ddm',
);

export const northReferenceSetting = defineSetting(
  'northReference',
  v.picklist(['true', 'magnetic']),
  'true',
);

export function useAppThemeName(): ThemeName {
  const { settings } = useRuntime();
  const theme = useStore(settings.state, () => settings.getValue(themeSetting));
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemTheme : theme;
}
