import type { LocationSource } from '@wildland/app/src/services/LocationSource';
import { parseLocationFix } from '@wildland/core/location/locationFix';

export const locationSource: LocationSource = {
  async getAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return { isServiceEnabled: true, foreground: state, background: 'denied', isPrecise: true };
  },

  // The Geolocation API prompts on first use. Its timeout starts once the user has answered.
  requestPermission() {
    return new Promise((resolve) => {
      const handleAnswer = (): void => resolve();
      navigator.geolocation.getCurrentPosition(handleAnswer, handleAnswer, { timeout: 1 });
    });
  },

  watchFixes(listener) {
    const watchId = navigator.geolocation.watchPosition(
      (location) => {
        const fix = parseLocationFix(location);
        if (fix) listener(fix);
      },
      null,
      { enableHighAccuracy: true },
    );
    return Promise.resolve(() => navigator.geolocation.clearWatch(watchId));
  },

  // Desktop computers have no compass.
  watchCompass: () => Promise.resolve(() => undefined),

  background: null,
};
