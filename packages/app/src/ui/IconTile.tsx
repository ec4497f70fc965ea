import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { TONES, type Tone } from './themes';
import { RADIUS } from './tokens';
import { useColors } from './useTheme';

interface IconTileProps {
  icon?: IconComponent;
  tone?: Tone;
  children?: ReactNode;
}

/** The square picture that leads a row or a sheet's title. */
export function IconTile({ icon, tone = 'primary', children }: IconTileProps): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} color={foreground} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
