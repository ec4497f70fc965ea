import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/tokens';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A virtualized list with each row in a card. */
export function CardList<Item>({ items, getKey, renderRow }: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <Card variant="flush" style={styles.card}>
          {renderRow(item)}
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });
