import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { getFloatingShadow, RADIUS, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles, useColors } from '../../ui/useTheme';
import { useMap, useMapState } from '../map/useMap';

/** Points to true north while the map is rotated. A press turns the map north up. */
export function MapCompass(): ReactNode {
  const map = useMap();
  const styles = useStyles();
  const colors = useColors();
  const bearingDeg = useMapState(({ camera }) => Math.round(camera.bearingDeg) % 360);
  if (bearingDeg === 0) return null;

  return (
    <Touchable
      aria-label="Turn the map north up"
      onPress={() => map.moveCamera({ bearingDeg: 0 })}
      style={styles.button}
    >
      <View style={[styles.needle, { transform: [{ rotate: `${-bearingDeg}deg` }] }]}>
        <Text variant="caption" allowFontScaling={false}>
          N
        </Text>
        <Svg width={14} height={30}>
          <Path d="M7 0 L14 15 H0 Z" fill={colors.text} />
          <Path d="M7 29 L13.2 15.5 H0.8 Z" fill="none" stroke={colors.textMuted} />
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignSelf: 'flex-end',
    width: TARGET_SIZE.primary,
    height: TARGET_SIZE.primary,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors),
  },
  needle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
