import { COORDINATE_FORMATS } from '@wildland/core/coordinates/formatCoordinates';
import { UNIT_SYSTEMS } from '@wildland/core/units/quantities';
import { useColorScheme } from 'react-native';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { useSettingValue } from '../../runtime/useSetting';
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
  const theme = useSettingValue(themeSetting);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemTheme : theme;
}
