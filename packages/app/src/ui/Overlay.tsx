import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useColors } from './useTheme';

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/** Dims the whole window behind `children`. A press outside them, Back or Escape closes it. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
      />
      {children}
    </Modal>
  );
}
