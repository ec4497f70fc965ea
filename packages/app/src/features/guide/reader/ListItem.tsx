import type { ListItemBlock } from '@wildland/core/guide/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { createStyles } from '../../../ui/useTheme';
import { ListSymbol } from './ListSymbol';
import { useReader } from './ReaderContext';
import { ReaderText } from './ReaderText';

export const LIST_INDENT = 24;

function Marker({ item: { symbol, label, depth } }: { item: ListItemBlock }): ReactNode {
  const styles = useStyles();
  const { typography, fontScale } = useReader();
  const lineHeight = typography.body.lineHeight * fontScale;
  if (symbol) return <ListSymbol symbol={symbol} size={lineHeight * 1.2} />;
  if (label) {
    return (
      <ReaderText
        variant="subheading"
        color="primary"
        style={{ minWidth: lineHeight * 0.9, flexShrink: 0 }}
      >
        {label}
      </ReaderText>
    );
  }
  return (
    <Column justify="center" style={{ height: lineHeight }}>
      <View style={[styles.bullet, depth % 2 === 0 && styles.filledBullet]} />
    </Column>
  );
}

export function ListItem({ item }: { item: ListItemBlock }): ReactNode {
  const styles = useStyles();
  return (
    <Row
      gap="sm"
      align="flex-start"
      style={[styles.item, { marginLeft: item.depth * LIST_INDENT }]}
    >
      <Marker item={item} />
      <ReaderText style={styles.text}>{item.runs}</ReaderText>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  item: { paddingVertical: 5 },
  text: { flex: 1 },
  bullet: {
    width: 8,
    height: 8,
    marginTop: 2,
    marginHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: RADIUS.pill,
  },
  filledBullet: { backgroundColor: colors.primary },
}));
