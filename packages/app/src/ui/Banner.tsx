import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { getFloatingShadow, RADIUS, SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { createStyles } from './useTheme';

export interface BannerProps {
  message: string;
  icon?: IconComponent;
  /** Short text after the message, such as a count. */
  detail?: string;
  action?: Action;
}

interface BannerOptions {
  /** A second line, below the message. */
  footer?: ReactNode;
  /** Makes the message a button. */
  onPress?: () => void;
  /** Adds a Dismiss button. */
  onClose?: () => void;
}

/** A message that floats over the map or a screen. */
export function Banner({
  message,
  icon,
  detail,
  action,
  footer,
  onPress,
  onClose,
}: BannerProps & BannerOptions): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color="accent" size={20} />}
      <Column grow>
        <Row wrap justify="space-between" style={styles.text}>
          <Text aria-live="polite" variant="label" color="onBanner">
            {message}
          </Text>
          {detail ? (
            <Text variant="caption" color="onBanner">
              {detail}
            </Text>
          ) : null}
        </Row>
        {footer}
      </Column>
    </>
  );
  return (
    <FontScaleLimit>
      <Row style={[styles.banner, !onClose && styles.endPadding]}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View style={styles.content}>{content}</View>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="button" color="accent" align="center">
              {action.label}
            </Text>
          </Touchable>
        )}
        {onClose && (
          <IconButton label="Dismiss" icon={X} variant="plain" color="onBanner" onPress={onClose} />
        )}
      </Row>
    </FontScaleLimit>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.banner,
    boxShadow: getFloatingShadow(colors),
  },
  endPadding: { paddingRight: SPACING.sm },
  content: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  text: { columnGap: SPACING.sm },
  action: {
    minWidth: TARGET_SIZE.minimum,
    maxWidth: '40%',
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
}));
