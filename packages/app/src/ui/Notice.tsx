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
import { useIsNarrowLayout } from './useWindowClass';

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
  const isNarrow = useIsNarrowLayout();
  return (
    <Row
      gap="md"
      style={[
        styles.notice,
        isNarrow && styles.narrowNotice,
        { backgroundColor: useColors()[background] },
      ]}
    >
      {!isNarrow && (
        <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={foreground} size={20} />
      )}
      <Text
        role={isProblem ? 'alert' : undefined}
        variant="secondary"
        color={foreground}
        style={[styles.message, !isNarrow && styles.inlineMessage]}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, !isNarrow && styles.inlineAction]}
        >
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
  narrowNotice: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  message: { paddingVertical: SPACING.md },
  inlineMessage: { flex: 1 },
  action: {
    minWidth: TARGET_SIZE.minimum,
    minHeight: TARGET_SIZE.minimum,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '35%' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
