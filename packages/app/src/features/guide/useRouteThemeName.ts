import { useSegments } from 'expo-router';
import { useState } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import type { ThemeName } from '../../ui/themes';
import { useAppThemeName } from '../settings/displaySettings';
import { schemeSetting } from './guideSettings';

/** Whether the route is the guide's, or is a tool that was opened from the Guide tab. */
function useIsGuideRoute(): boolean {
  const segments: string[] = useSegments();
  const [rootSegment, tabName] = segments;
  const [lastTabName, setLastTabName] = useState<string>();
  if (rootSegment !== '(tabs)') {
    return rootSegment === 'guide' || (rootSegment === 'tools' && lastTabName === 'guide');
  }
  if (tabName !== lastTabName) setLastTabName(tabName);
  return tabName === 'guide';
}

/**
 * The theme of the whole window, so that the tab bar, sheets and transitions follow the guide's own
 * scheme while it is open. Night red for the app takes precedence, to protect night vision.
 */
export function useRouteThemeName(): ThemeName {
  const scheme = useSettingValue(schemeSetting);
  const appThemeName = useAppThemeName();
  const isGuideRoute = useIsGuideRoute();
  return isGuideRoute && scheme !== 'app' && appThemeName !== 'nightRed' ? scheme : appThemeName;
}
