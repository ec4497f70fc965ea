import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './themes';
import { RADIUS, SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './useTheme';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
}

/** An inline explanation, warning or error. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={foreground} size={20} />
      <Text
        role={isProblem ? 'alert' : undefined}
        variant="secondary"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: TARGET_SIZE.minimum,
    maxWidth: '35%',
    minHeight: TARGET_SIZE.minimum,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
