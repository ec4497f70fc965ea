import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

const CAMERA_TEST_ID = 'camera';

/** The permission that `useCameraPermissions` reports. A test may change it before rendering. */
export const cameraPermission = { granted: true, canAskAgain: true };

export function useCameraPermissions() {
  const getPermission = async () => cameraPermission;
  return [cameraPermission, getPermission, getPermission];
}

export function CameraView(props: object) {
  return <View testID={CAMERA_TEST_ID} {...props} />;
}

/** Shows a QR code with `text` to the open `QrScanner`. */
export async function scanQrCode(text: string) {
  fireEvent(await screen.findByTestId(CAMERA_TEST_ID), 'barcodeScanned', {
    type: 'qr',
    data: text,
  });
}
