import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildContourPaths } from './contourPaths';
import { Icon, type IconComponent } from './Icon';
import { RADIUS } from './tokens';
import { createStyles, useColors } from './useTheme';
import { useIsShortLayout } from './useWindowClass';

const CONTOUR_PATHS = buildContourPaths(16);
const INDEX_CONTOUR_INTERVAL = 4;

/** An icon on a disc of contour lines. It gives way to the text in a short window. */
export function Illustration({
  icon,
  size = 200,
}: {
  icon: IconComponent;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const { primary } = useColors();
  const isShort = useIsShortLayout();
  if (isShort) return null;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        {CONTOUR_PATHS.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill={primary}
            fillOpacity={0.012}
            stroke={primary}
            strokeOpacity={0.3}
            strokeWidth={index % INDEX_CONTOUR_INTERVAL === 0 ? 0.9 : 0.4}
          />
        ))}
      </Svg>
      <View style={[styles.tile, { padding: size * 0.08, borderRadius: size * 0.1 }]}>
        <Icon icon={icon} color="onAccent" size={size * 0.2} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  tile: { backgroundColor: colors.accent },
}));
