import { deviceType, DeviceType } from 'expo-device';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

const MOTION_INTERVAL_MS = 250;

const ROTATION_DEG_BY_ORIENTATION: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

interface RotationReader {
  /** The angle, clockwise, from the top of the device to the top of the screen. */
  getRotationDeg: () => Promise<number>;
  close?: () => void;
}

/** Android sends no orientation event for a half turn, so each call queries the orientation. */
const orientationReader: RotationReader = {
  getRotationDeg: async () => ROTATION_DEG_BY_ORIENTATION[await getOrientationAsync()],
};

/** On Android, a motion event's `orientation` is the display's rotation in degrees. */
function openMotionReader(): RotationReader {
  let rotationDeg = 0;
  DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => {
    rotationDeg = orientation;
  });
  return { getRotationDeg: () => Promise.resolve(rotationDeg), close: () => subscription.remove() };
}

/**
 * The top of an Android tablet can be a long edge, which the orientation does not reveal. Motion
 * events do, but they run five sensors, so phones do without them.
 */
export function openRotationReader(): RotationReader {
  const isAndroidTablet = Platform.OS === 'android' && deviceType === DeviceType.TABLET;
  return isAndroidTablet ? openMotionReader() : orientationReader;
}
