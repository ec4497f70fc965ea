import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useThemeName } from './useTheme';

interface NightFilterProps extends ViewProps {
  /** Android's camera preview is a SurfaceView, which a blend would hide, so it is tinted instead. */
  hasCamera?: boolean;
}

/** In night red, removes the green and blue of `children`, such as the map or a picture. */
export function NightFilter({ hasCamera, children, style, ...props }: NightFilterProps): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  const filterStyle = hasCamera && Platform.OS === 'android' ? styles.tint : styles.blend;
  return (
    <View style={[styles.container, style]} {...props}>
      {children}
      {isNightRed && <View style={[styles.filter, filterStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { isolation: 'isolate' },
  filter: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  blend: { backgroundColor: '#FF0000', mixBlendMode: 'multiply' },
  tint: { backgroundColor: 'rgba(96, 0, 0, 0.75)' },
});
