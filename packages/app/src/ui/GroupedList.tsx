import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { ListCell } from './ListCell';
import { Text } from './Text';
import type { ColorName } from './themes';
import { SPACING } from './tokens';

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
  const isFirst = row === group.rows[0];
  const isLast = row === group.rows.at(-1);
  return (
    <View style={isLast && styles.spaced}>
      {isFirst && (
        <Row justify="space-between" gap="sm" style={styles.title}>
          <Text role="heading" variant="sectionLabel" color={group.color ?? 'textMuted'}>
            {group.title}
          </Text>
          {group.trailing}
        </Row>
      )}
      <ListCell isFirst={isFirst} isLast={isLast}>
        {row.renderRow()}
      </ListCell>
    </View>
  );
}

/** Titled cards of rows, like `Section` around `ListGroup`, virtualized for long lists. */
export function GroupedList({ groups, header, footer }: GroupedListProps): ReactNode {
  return (
    <FlashList
      data={groups.flatMap((group) => group.rows.map((row): ListItem => ({ group, row })))}
      renderItem={({ item }) => <GroupedListItem {...item} />}
      keyExtractor={({ row }) => row.key}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.spaced}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACING.lg },
  title: { paddingBottom: SPACING.sm },
});
