import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import type { ColorName } from './themes';
import { RADIUS, SPACING } from './tokens';
import { createStyles } from './useTheme';

interface GroupRow {
  key: string;
  renderRow: () => ReactNode;
}

interface Group {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
  rows: GroupRow[];
}

interface GroupedListProps {
  /** A group without rows is left out. */
  groups: Group[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

interface ListItem {
  group: Group;
  row: GroupRow;
}

function GroupedListItem({ group, row }: ListItem): ReactNode {
  const styles = useStyles();
  const isFirst = row === group.rows[0];
  const isLast = row === group.rows.at(-1);
  return (
    <View>
      {isFirst && (
        <Row justify="space-between" gap="sm" style={styles.title}>
          <Text role="heading" variant="sectionLabel" color={group.color ?? 'textMuted'}>
            {group.title}
          </Text>
          {group.trailing}
        </Row>
      )}
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {row.renderRow()}
      </View>
    </View>
  );
}

/** Titled cards of rows, like `Section` around `ListGroup`, virtualized for long lists. */
export function GroupedList({ groups, header, footer }: GroupedListProps): ReactNode {
  const styles = useStyles();
  return (
    <FlashList
      data={groups.flatMap((group) => group.rows.map((row): ListItem => ({ group, row })))}
      renderItem={({ item }) => <GroupedListItem {...item} />}
      keyExtractor={({ row }) => row.key}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.spaced}
    />
  );
}

const useStyles = createStyles((colors) => ({
  spaced: { paddingBottom: SPACING.lg },
  title: { paddingBottom: SPACING.sm },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
