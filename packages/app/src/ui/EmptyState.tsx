import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type Action } from './Button';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING } from './tokens';

const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: Action;
  /** For a sheet, or part of a screen. */
  isCompact?: boolean;
}

/** Fills the space of content that is missing, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactNode {
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <Illustration icon={icon} size={isCompact || isShortWindow ? 120 : 200} />
      <Column gap="sm" style={styles.text}>
        <Text variant="button" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  text: { maxWidth: 288 },
  action: { minWidth: 200 },
});
