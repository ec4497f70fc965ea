import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState } from './EmptyState';
import { NightFilter } from './NightFilter';
import { RADIUS } from './tokens';
import { useMaxSquareSize } from './useMaxSquareSize';
import { createStyles, useColors } from './useTheme';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNER_MARKS_PATH =
  'M14 30V20a6 6 0 0 1 6-6h10M70 14h10a6 6 0 0 1 6 6v10M86 70v10a6 6 0 0 1-6 6H70M30 86H20a6 6 0 0 1-6-6V70';

const MAX_VIEWFINDER_SIZE = 420;

interface QrScannerProps {
  /** Called whenever the code in view differs from the previous one. */
  onScan: (text: string) => void;
}

function Viewfinder({ onScan }: QrScannerProps): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  const maxWidth = useMaxSquareSize(MAX_VIEWFINDER_SIZE);
  // Only one camera preview can run, and a covered screen stays mounted.
  const isFocused = useIsFocused();
  const [scannedText, setScannedText] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const handleMountError = useCallback(() => setHasFailed(true), []);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (scannedText !== null) reportScan(scannedText);
  }, [scannedText]);

  if (hasFailed) {
    return (
      <EmptyState
        isCompact
        icon={CameraOff}
        title="The camera didn’t start"
        message="Close any other app that is using it."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <NightFilter
      hasCamera
      accessible
      aria-label="Camera. Point it at a QR code."
      style={[styles.viewfinder, { maxWidth }]}
    >
      {isFocused && (
        <CameraView
          facing="back"
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => setScannedText(data)}
          onMountError={handleMountError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNER_MARKS_PATH}
          fill="none"
          stroke={accent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </NightFilter>
  );
}

/** A square camera view that reads QR codes. It asks for the camera permission when it mounts. */
export function QrScanner({ onScan }: QrScannerProps): ReactNode {
  const [permission, requestPermission, reloadPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void reloadPermission();
    });
    return () => subscription.remove();
  }, [reloadPermission]);

  if (permission?.granted) return <Viewfinder onScan={onScan} />;
  const action =
    permission?.canAskAgain === false
      ? { label: 'Open settings', onPress: () => void Linking.openSettings() }
      : { label: 'Allow camera', onPress: () => void requestPermission() };
  return (
    <EmptyState
      isCompact
      icon={Camera}
      title="Scanning needs the camera"
      message="No picture is saved."
      action={permission ? action : undefined}
    />
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.banner,
    overflow: 'hidden',
  },
}));
