import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Card } from '../../ui/Card';
import { ContourBackdrop } from '../../ui/ContourBackdrop';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/themes';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';

const MARKER_BOX_SIZE = 320;

interface SceneFrameProps {
  /** SVG shapes in a 100 × 100 view box, drawn under `children`. */
  shapes?: ReactNode;
  children: ReactNode;
}

/** A square of terrain that one onboarding picture is drawn on. */
export function SceneFrame({ shapes, children }: SceneFrameProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().primaryContainer }]}>
      <ContourBackdrop />
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {shapes}
      </Svg>
      {children}
    </View>
  );
}

/** Centers `children` on a point of the frame's view box. */
export function SceneMarker({
  x,
  y,
  children,
}: {
  x: number;
  y: number;
  children: ReactNode;
}): ReactNode {
  return <View style={[styles.marker, { left: `${x}%`, top: `${y}%` }]}>{children}</View>;
}

interface SceneLabelProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

export function SceneLabel({ icon, text, color = 'primary' }: SceneLabelProps): ReactNode {
  return (
    <Card variant="floating" style={styles.label}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="label" allowFontScaling={false}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
