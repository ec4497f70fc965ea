import type { BackgroundLocation } from '@wildland/app/src/services/LocationSource';
import { parseLocationFix } from '@wildland/core/location/locationFix';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

/** The system persists this name; changing it orphans the task of an installed app. */
const TASK_NAME = 'location-updates';

export const backgroundLocation: BackgroundLocation = {
  defineTask(task) {
    // iOS reports an error, such as a revoked permission, as an invocation with no locations.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] }>(TASK_NAME, ({ data }) =>
      task((data.locations ?? []).flatMap((item) => parseLocationFix(item) ?? [])),
    );
  },

  async requestPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  startUpdates({ intervalMs, description }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      // A stationary lookout must keep reporting. The native default for pausing is true.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      // iOS ignores timeInterval, so its fixes are batched. Half the interval lets an Android fix
      // that arrives slightly early through, rather than holding it until the next one.
      timeInterval: intervalMs,
      deferredUpdatesInterval: intervalMs / 2,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'GPS is on', notificationBody: description },
    });
  },

  async stopUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
