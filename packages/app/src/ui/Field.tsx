import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './Text';
import { RADIUS, TARGET_SIZE } from './tokens';
import { createStyles } from './useTheme';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
}

/** The label, outline and message around an input. */
export function Field({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const hasError = error !== undefined;
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Row style={[styles.outline, isFocused && styles.focused, hasError && styles.invalid]}>
        {children}
      </Row>
      {message !== undefined && (
        <Text
          role={hasError ? 'alert' : undefined}
          variant="secondary"
          color={hasError ? 'danger' : 'textMuted'}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  outline: {
    minHeight: TARGET_SIZE.primary,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
