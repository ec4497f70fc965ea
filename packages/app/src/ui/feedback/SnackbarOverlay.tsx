import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../tokens';

interface SnackbarOverlayProps {
  bottom?: number;
  children: ReactNode;
}

/** Floats the snackbar, or its outlet, over the lower edge of the parent view. */
export function SnackbarOverlay({
  bottom = SPACING.sm,
  children,
}: SnackbarOverlayProps): ReactNode {
  return <View style={[styles.overlay, { bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.md,
  },
});
