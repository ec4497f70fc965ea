import type { LocationSource } from '@wildland/app/src/services/LocationSource';
import { parseLocationFix } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import * as Location from 'expo-location';
import { backgroundLocation } from './backgroundLocation';
import { getPermissionState } from './getPermissionState';
import { watchCompass } from './watchCompass';

export const locationSource: LocationSource = {
  async getAccess() {
    const [isServiceEnabled, foreground, background] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    return {
      isServiceEnabled,
      foreground: getPermissionState(foreground),
      background: getPermissionState(background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    };
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async watchFixes(listener, onError) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: SECOND_MS,
        distanceInterval: 0,
        // Android would prompt for network location, and start no GPS if the user declined.
        mayShowUserSettingsDialog: false,
      },
      (location) => {
        const fix = parseLocationFix(location);
        if (fix) listener(fix);
      },
      onError,
    );
    return () => subscription.remove();
  },

  watchCompass,

  background: backgroundLocation,
};
