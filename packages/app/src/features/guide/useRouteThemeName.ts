import { usePathname } from 'expo-router';
import { useSettingValue } from '../../runtime/useSetting';
import type { ThemeName } from '../../ui/themes';
import { useAppThemeName } from '../settings/displaySettings';
import { schemeSetting } from './guideSettings';

/**
 * The theme of the whole window, so that the tab bar, sheets and transitions follow the guide's own
 * scheme while it is open. Night red for the app always wins, to protect night vision.
 */
export function useRouteThemeName(): ThemeName {
  const scheme = useSettingValue(schemeSetting);
  const appThemeName = useAppThemeName();
  const isGuideOpen = usePathname().split('/')[1] === 'guide';
  return isGuideOpen && scheme !== 'app' && appThemeName !== 'nightRed' ? scheme : appThemeName;
}
