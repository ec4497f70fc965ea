import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemeName } from './useTheme';

/** In night red, removes the green and blue of `children`, such as the map or a picture. */
export function NightFilter({ children, style, ...props }: ViewProps): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  return (
    <View style={[styles.container, style]} {...props}>
      {children}
      {isNightRed && <View style={styles.filter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { isolation: 'isolate' },
  filter: {
    position: 'absolute',
    inset: 0,
    backgroundColor: '#FF0000',
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
});
