import { Linking, Platform } from 'react-native';
import type { Action } from '../../ui/Button';

/** Opens the app's page in the system settings. Undefined in a browser, which has no such link. */
export function getAppSettingsAction(): Action | undefined {
  if (Platform.OS === 'web') return undefined;
  return { label: 'Settings', onPress: () => void Linking.openSettings() };
}

/** Opens the device-wide location switch. iOS lets an app open only its own page. */
export function getServiceSettingsAction(): Action | undefined {
  if (Platform.OS !== 'android') return getAppSettingsAction();
  return {
    label: 'Settings',
    onPress: () => void Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
