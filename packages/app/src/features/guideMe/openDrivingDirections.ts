import type { Position } from '@wildland/core/model/geometry';
import { Linking, Platform } from 'react-native';

/** Opens Apple Maps on iOS and Google Maps elsewhere. */
export async function openDrivingDirections([lon, lat]: Position): Promise<void> {
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?dirflg=d&daddr=${destination}`
      : `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${destination}`,
  );
}
