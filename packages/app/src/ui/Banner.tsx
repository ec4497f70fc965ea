import type { ReactNode } from 'react';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { FLOATING_SHADOW, RADIUS, SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { createStyles } from './useTheme';

export interface BannerProps {
  message: string;
  icon?: IconComponent;
  /** Short text at the end, such as a count. */
  detail?: string;
  action?: Action;
}

/** A message that floats over the map or a screen. */
export function Banner({ message, icon, detail, action }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.banner}>
      {icon && <Icon icon={icon} color="accent" size={20} />}
      <Text aria-live="polite" variant="label" color="onBanner" style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="onBanner">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="button" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.banner,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: TARGET_SIZE.primary,
    minHeight: TARGET_SIZE.primary,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
