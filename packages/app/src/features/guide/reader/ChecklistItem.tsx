import type { ListItemBlock } from '@wildland/core/guide/model';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { RADIUS, SPACING, TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { createStyles } from '../../../ui/useTheme';
import { LIST_INDENT } from './ListItem';
import { ReaderText } from './ReaderText';

interface ChecklistItemProps {
  item: ListItemBlock;
  isChecked: boolean;
  onPress: () => void;
}

export function ChecklistItem({ item, isChecked, onPress }: ChecklistItemProps): ReactNode {
  const styles = useStyles();
  const runs = item.label ? [{ text: `${item.label} `, isBold: true }, ...item.runs] : item.runs;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.item, isChecked && styles.checked, { marginLeft: item.depth * LIST_INDENT }]}
    >
      <Row gap="md" align="flex-start">
        <Icon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? 'primary' : 'textMuted'}
          size={26}
        />
        <ReaderText style={styles.text}>{runs}</ReaderText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    marginVertical: 3,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
