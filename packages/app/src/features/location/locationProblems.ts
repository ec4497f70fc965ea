import { router } from 'expo-router';
import type { Action } from '../../ui/Button';
import type { LocationController } from './LocationController';
import type { Permissions } from './locationStore';
import { getAppSettingsAction, getServiceSettingsAction } from './systemSettings';

export interface LocationProblem {
  message: string;
  action?: Action;
}

export const FOREGROUND_ONLY_MESSAGES = {
  sharing: 'Sharing works only while the app is open.',
  alerts: 'Alerts need the app kept open.',
};

export const BACKGROUND_SETUP_ACTION: Action = {
  label: 'Fix',
  onPress: () => router.push('/location/background'),
};

/** Why the app gets no fixes at all; null when it can get them. */
export function findAccessProblem(
  permissions: Permissions,
  controller: LocationController,
): LocationProblem | null {
  if (!permissions.isServiceEnabled) {
    return {
      message: 'Location is turned off on this device.',
      action: getServiceSettingsAction(),
    };
  }
  switch (permissions.foreground) {
    case 'granted':
      return null;
    case 'denied':
      return {
        message: 'This app isn’t allowed to use your location.',
        action: getAppSettingsAction(),
      };
    case 'prompt':
      return {
        message: 'GPS needs your permission.',
        action: { label: 'Allow', onPress: () => void controller.requestPermission('foreground') },
      };
  }
}
