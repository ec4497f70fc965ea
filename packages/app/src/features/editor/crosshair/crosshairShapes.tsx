import type { ScreenOffset } from '@wildland/core/geo/camera';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useMapColors } from '../../map/MapCaption';
import { MapOverlay } from '../../map/MapOverlay';

// The phone redraws an SVG into a bitmap when it changes, so these move only by view transforms.

const RETICLE_PATH = 'M-17 0a17 17 0 1 0 34 0a17 17 0 1 0-34 0M0-27v19M0 27v-19M-27 0h19M27 0h-19';
const HALO_WIDTH = 6;
const HALO_OPACITY = 0.75;
const STROKE_WIDTH = 2.5;

export const Reticle = memo(function Reticle(): ReactNode {
  const { surface, text } = useMapColors();
  return (
    <Svg aria-hidden width={60} height={60} viewBox="-30 -30 60 60" fill="none">
      <Path
        d={RETICLE_PATH}
        stroke={surface}
        strokeOpacity={HALO_OPACITY}
        strokeWidth={HALO_WIDTH}
        strokeLinecap="round"
      />
      <Path d={RETICLE_PATH} stroke={text} strokeWidth={STROKE_WIDTH} />
      <Circle r={2} fill={text} />
    </Svg>
  );
});

const Dashes = memo(function Dashes({ length }: { length: number }): ReactNode {
  const { surface, text } = useMapColors();
  return (
    <Svg aria-hidden width={length} height={HALO_WIDTH}>
      <Rect width={length} height={HALO_WIDTH} fill={surface} opacity={HALO_OPACITY} />
      <Path
        d={`M0 ${HALO_WIDTH / 2}h${length}`}
        stroke={text}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray="6 5"
      />
    </Svg>
  );
});

interface DashedLineProps {
  from: ScreenOffset;
  to: ScreenOffset;
  /** The line ends after this many points, however far `to` is off the screen. */
  maxLength: number;
}

export function DashedLine({ from, to, maxLength }: DashedLineProps): ReactNode {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const width = Math.min(maxLength, Math.hypot(x, y));
  const transform = [{ rotate: `${Math.atan2(y, x).toFixed(4)}rad` }, { translateX: width / 2 }];
  return (
    <MapOverlay offset={from}>
      <View style={{ width, overflow: 'hidden', transform }}>
        <Dashes length={maxLength} />
      </View>
    </MapOverlay>
  );
}
