import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './themes';
import { RADIUS, SPACING } from './tokens';
import { MAX_LABEL_FONT_SCALE } from './useFontScale';
import { useColors } from './useTheme';

interface BadgeProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
}

/** A status that cannot be pressed. `Chip` is its selectable counterpart. */
export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={16} />}
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
