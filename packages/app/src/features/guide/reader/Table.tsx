import type { TableBlock } from '@wildland/core/guide/model';
import { computeTableLayout } from '@wildland/core/guide/tableLayout';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useThemeName } from '../../../ui/useTheme';
import { useReader } from './ReaderContext';
import { StackedTable } from './StackedTable';
import { TableGrid, type TableGridProps } from './TableGrid';

const CARD_BORDER_WIDTH = 1;

function ScrollingGrid(props: TableGridProps): ReactNode {
  const isNightRed = useThemeName() === 'nightRed';
  const [scrollX] = useState(() => new Animated.Value(0));
  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: Platform.OS !== 'web',
  });
  return (
    <>
      <Row gap="xs" justify="flex-end">
        <Icon icon={MoveHorizontal} color="textMuted" size={16} />
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          Swipe for more columns
        </Text>
      </Row>
      <Card variant="flush">
        <Animated.ScrollView
          horizontal
          bounces={false}
          snapToInterval={props.columnWidths[1]}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={!isNightRed}
          scrollEventThrottle={1}
          onScroll={handleScroll}
        >
          <TableGrid {...props} scrollX={scrollX} />
        </Animated.ScrollView>
      </Card>
    </>
  );
}

export function Table({ table }: { table: TableBlock }): ReactNode {
  const { contentWidth, typography, fontScale } = useReader();
  const layout = computeTableLayout(
    table,
    contentWidth - 2 * CARD_BORDER_WIDTH,
    typography.cell.fontSize * fontScale,
  );
  return (
    <Column gap="xs" style={{ marginVertical: SPACING.sm }}>
      {layout.type === 'stacked' && <StackedTable table={table} />}
      {layout.type === 'scrolling' && (
        <ScrollingGrid table={table} columnWidths={layout.columnWidths} />
      )}
      {layout.type === 'grid' && (
        <Card variant="flush">
          <TableGrid table={table} columnWidths={layout.columnWidths} />
        </Card>
      )}
    </Column>
  );
}
