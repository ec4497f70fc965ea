import { listLabeledCells } from '@wildland/core/guide/blockText';
import type { TableBlock } from '@wildland/core/guide/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { createStyles } from '../../../ui/useTheme';
import { ReaderText } from './ReaderText';

/** One card a row, for a table whose sentences would not fit side by side. */
export function StackedTable({ table }: { table: TableBlock }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {table.rows.map((cells, rowIndex) => {
        const [firstField, ...otherFields] = listLabeledCells(table, cells).map(
          ({ label, runs }, index) => (
            <View key={index} style={styles.field}>
              {label !== '' && (
                <ReaderText variant="columnHeader" color="textMuted">
                  {label}
                </ReaderText>
              )}
              <ReaderText variant={index === 0 ? 'subheading' : 'cell'}>{runs}</ReaderText>
            </View>
          ),
        );
        return (
          <Card key={rowIndex} variant="flush" accessible>
            <Row style={[styles.fields, styles.header]}>{firstField}</Row>
            <Row wrap align="flex-start" style={styles.fields}>
              {otherFields}
            </Row>
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  fields: {
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  header: { backgroundColor: colors.surfaceMuted },
  field: { maxWidth: '100%' },
}));
