import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { ScreenAlertBanner } from '../alerts/AlertBanner';
import { HostErrorBanner } from './HostErrorBanner';

/** Lies above the navigator, so that an alert moves a screen down instead of covering its header. */
export function AlertArea(): ReactNode {
  // Each screen pads for the status bar itself, and that padding goes beneath the alert.
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.area, { paddingTop: top, marginBottom: -top }]}>
      <ErrorBoundary FallbackComponent={HostErrorBanner}>
        <FontScaleLimit>
          <ScreenAlertBanner />
        </FontScaleLimit>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ area: { zIndex: 1, pointerEvents: 'box-none' } });
