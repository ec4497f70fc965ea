import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { Row } from '../layout';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../tokens';
import { createStyles } from '../useTheme';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Replaces the system alert, which cannot be themed for night red. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay onClose={() => onAnswer(false)}>
      <View style={styles.container}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <Text role="heading" variant="sheetTitle">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <Row gap="sm" wrap>
            <Button label={cancelLabel} variant="secondary" grow onPress={() => onAnswer(false)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              grow
              onPress={() => onAnswer(true)}
            />
          </Row>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  text: { gap: SPACING.sm },
}));
