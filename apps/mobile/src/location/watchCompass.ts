import type { CompassReading } from '@wildland/core/location/heading';
import { normalizeBearingDeg } from '@wildland/core/geo/sphere';
import { deviceType, DeviceType } from 'expo-device';
import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';

/** On expo-location's scale from 0 (unusable) to 3 (high). */
const MIN_COMPASS_ACCURACY = 2;

/** The sensor measures the top of the device, and the user aims with the top of the screen. */
const OFFSET_DEG_BY_ORIENTATION: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

export async function watchCompass(
  listener: (reading: CompassReading) => void,
): Promise<() => void> {
  // No Expo module tells which edge of an Android tablet the sensor measures, so it uses GPS course.
  if (Platform.OS === 'android' && deviceType === DeviceType.TABLET) return () => undefined;

  const subscription = await watchHeadingAsync(({ magHeading, accuracy }) => {
    // Android sends no orientation event for a half turn, so each reading asks.
    void getOrientationAsync().then((orientation) =>
      listener({
        magneticHeadingDeg: normalizeBearingDeg(
          magHeading + OFFSET_DEG_BY_ORIENTATION[orientation],
        ),
        needsCalibration: accuracy < MIN_COMPASS_ACCURACY,
      }),
    );
  });
  return () => subscription.remove();
}
