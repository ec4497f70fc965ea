import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildContourPaths } from './contourPaths';
import type { ColorName } from './themes';
import { useColors } from './useTheme';

const CONTOUR_PATHS = buildContourPaths(24);
const INDEX_CONTOUR_INTERVAL = 4;

/** Contour lines that fill the parent, behind its content. */
export function ContourBackdrop({ color = 'primary' }: { color?: ColorName }): ReactNode {
  const stroke = useColors()[color];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        {CONTOUR_PATHS.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={stroke}
            strokeOpacity={0.14}
            strokeWidth={index % INDEX_CONTOUR_INTERVAL === 0 ? 0.5 : 0.22}
          />
        ))}
      </Svg>
    </View>
  );
}
