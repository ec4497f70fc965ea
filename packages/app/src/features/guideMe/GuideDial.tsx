import Check from 'lucide-react-native/icons/check';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/useTheme';
import { RotatingView } from './RotatingView';

const VIEW_BOX = '-100 -100 200 200';
const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const LETTER_SIZE = 28;
const CARDINAL_POINTS = [
  { letter: 'N', left: '50%', top: '12%' },
  { letter: 'E', left: '88%', top: '50%' },
  { letter: 'S', left: '50%', top: '88%' },
  { letter: 'W', left: '12%', top: '50%' },
] as const;

const DialFace = memo(function DialFace(): ReactNode {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={62} fill={colors.surface} />
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isMajor = angleDeg % 30 === 0;
        return (
          <Line
            key={angleDeg}
            y1={-99}
            y2={isMajor ? -90 : -95}
            stroke={colors.textMuted}
            strokeOpacity={isMajor ? 1 : 0.4}
            strokeWidth={isMajor ? 1.4 : 0.8}
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
    </Svg>
  );
});

interface GuideDialProps {
  size: number;
  /** The true direction at the top of the dial. */
  headingDeg: number;
  /** Null without a GPS fix. */
  bearingDeg: number | null;
  hasArrived: boolean;
  isStale: boolean;
}

export function GuideDial({
  size,
  headingDeg,
  bearingDeg,
  hasArrived,
  isStale,
}: GuideDialProps): ReactNode {
  const colors = useColors();
  const arrowColor = isStale ? colors.textMuted : colors.accent;
  return (
    <View aria-hidden style={{ width: size, height: size, overflow: 'hidden' }}>
      <RotatingView angleDeg={-headingDeg}>
        <DialFace />
        {CARDINAL_POINTS.map(({ letter, ...position }) => (
          <View key={letter} style={[styles.letter, position]}>
            <RotatingView angleDeg={headingDeg}>
              <Column grow align="center" justify="center">
                <Text
                  variant="button"
                  color={letter === 'N' ? 'text' : 'textMuted'}
                  allowFontScaling={false}
                >
                  {letter}
                </Text>
              </Column>
            </RotatingView>
          </View>
        ))}
      </RotatingView>
      <Column grow align="center" justify="center">
        {hasArrived && <Icon icon={Check} color="primary" size={size * 0.4} />}
        {bearingDeg === null && <Icon icon={LocateOff} color="textMuted" size={size * 0.22} />}
      </Column>
      {!hasArrived && bearingDeg !== null && (
        <RotatingView angleDeg={bearingDeg - headingDeg}>
          <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <Path
              d="M0 -47 L31 36 L0 19 L-31 36 Z"
              fill={isStale ? 'none' : arrowColor}
              stroke={arrowColor}
              strokeWidth={5}
              strokeLinejoin="round"
            />
          </Svg>
        </RotatingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  letter: {
    position: 'absolute',
    width: LETTER_SIZE,
    height: LETTER_SIZE,
    margin: -LETTER_SIZE / 2,
  },
});
