import * as Location from 'expo-location';
import type { Position } from '@wildland/core/model/geometry';

export const GRANTED = {
  status: Location.PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
} as const;
export const DENIED = {
  ...GRANTED,
  status: Location.PermissionStatus.DENIED,
  granted: false,
  canAskAgain: false,
};

/** Resets `jest.mock('expo-location')` to a device with every permission and no running task. */
export function resetLocationMock() {
  jest.clearAllMocks();
  const location = jest.mocked(Location);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
}

export function buildLocationObject(
  [longitude, latitude]: Position,
  timestamp: number,
): Location.LocationObject {
  const unknownFields = { altitude: null, altitudeAccuracy: null, heading: -1, speed: -1 };
  return { timestamp, coords: { longitude, latitude, accuracy: 4, ...unknownFields } };
}
