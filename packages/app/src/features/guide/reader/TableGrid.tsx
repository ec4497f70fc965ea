import { describeRow, listColumnGroups, type ColumnGroup } from '@wildland/core/guide/blockText';
import type { TableBlock, TextRun } from '@wildland/core/guide/model';
import { CELL_PADDING, isValueColumn } from '@wildland/core/guide/tableLayout';
import { sumValues } from '@wildland/core/sumValues';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { createStyles } from '../../../ui/useTheme';
import { ReaderText } from './ReaderText';

export interface TableGridProps {
  table: TableBlock;
  columnWidths: number[];
  /** The offset of a grid that scrolls. The first column moves with it, and so stays in view. */
  scrollX?: Animated.Value;
}

export function TableGrid({ table, columnWidths, scrollX }: TableGridProps): ReactNode {
  const styles = useStyles();
  const groups = listColumnGroups(table).slice(1);
  const frozenStyle = scrollX && { transform: [{ translateX: scrollX }] };
  const firstColumnStyle = [{ width: columnWidths[0] }, scrollX && styles.frozen, frozenStyle];
  const cellStyles = columnWidths.map((width, index) => [
    styles.cell,
    { width },
    isValueColumn(table, index) && styles.centered,
    groups.slice(1).some(({ startIndex }) => startIndex === index) && styles.groupStart,
  ]);

  function renderFirstCell(runs: TextRun[], isHeader: boolean): ReactNode {
    return (
      <Animated.View style={[styles.cell, firstColumnStyle, isHeader && styles.header]}>
        <ReaderText variant={isHeader ? 'columnHeader' : 'rowHeader'}>{runs}</ReaderText>
      </Animated.View>
    );
  }

  function renderCells([firstCell = [], ...otherCells]: TextRun[][], isHeader: boolean): ReactNode {
    return (
      <>
        {renderFirstCell(firstCell, isHeader)}
        {otherCells.map((runs, index) => (
          <ReaderText
            key={index}
            variant={isHeader ? 'columnHeader' : 'cell'}
            style={cellStyles[index + 1]}
          >
            {runs}
          </ReaderText>
        ))}
      </>
    );
  }

  /** A group's title stays beside the first column while any of its columns is in view. */
  function renderGroup({ title, startIndex, columnCount }: ColumnGroup, index: number): ReactNode {
    const left = sumValues(columnWidths.slice(1, startIndex));
    const width = sumValues(columnWidths.slice(startIndex, startIndex + columnCount));
    const translateX = scrollX?.interpolate({
      inputRange: [left, left + 1],
      outputRange: [0, 1],
      extrapolateLeft: 'clamp',
    });
    return (
      <View key={title} style={[styles.group, { width }, index > 0 && styles.groupStart]}>
        <Animated.View style={translateX && { transform: [{ translateX }] }}>
          <ReaderText variant="columnHeader">{title}</ReaderText>
        </Animated.View>
      </View>
    );
  }

  return (
    <View>
      {groups.length > 0 && (
        <View style={[styles.row, styles.header]}>
          <Animated.View style={[firstColumnStyle, styles.header]} />
          {groups.map(renderGroup)}
        </View>
      )}
      {table.columns.some(({ title }) => title !== '') && (
        <View aria-hidden style={[styles.row, styles.header]}>
          {renderCells(
            table.columns.map(({ title }) => [{ text: title }]),
            true,
          )}
        </View>
      )}
      {table.rows.map((cells, index) => (
        <View
          key={index}
          accessible
          aria-label={describeRow(table, cells)}
          style={[styles.row, index > 0 && styles.dividedRow]}
        >
          {renderCells(cells, false)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
  header: { backgroundColor: colors.surfaceMuted },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 10 },
  centered: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  frozen: {
    zIndex: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  group: { paddingLeft: CELL_PADDING, paddingTop: CELL_PADDING, overflow: 'hidden' },
  groupStart: { borderLeftWidth: 1, borderColor: colors.border },
}));
