import { normalizeBearingDeg } from '@wildland/core/geo/sphere';
import type { CompassReading } from '@wildland/core/location/heading';
import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { openRotationReader } from './screenRotation';

/** On expo-location's scale from 0 (unusable) to 3 (high). */
const MIN_COMPASS_ACCURACY = 2;

export async function watchCompass(
  listener: (reading: CompassReading) => void,
  onError: () => void,
): Promise<() => void> {
  const rotationReader = openRotationReader();
  let isSubscribed = true;

  async function reportHeading({ magHeading, accuracy }: LocationHeadingObject): Promise<void> {
    // The sensor measures the top of the device, and the user aims with the top of the screen.
    const rotationDeg = await rotationReader.getRotationDeg();
    if (!isSubscribed) return;
    listener({
      magneticHeadingDeg: normalizeBearingDeg(magHeading + rotationDeg),
      needsCalibration: accuracy < MIN_COMPASS_ACCURACY,
    });
  }

  const subscription = await watchHeadingAsync((heading) => void reportHeading(heading), onError);
  return () => {
    isSubscribed = false;
    subscription.remove();
    rotationReader.close?.();
  };
}
