import type { GuideBlock } from '@wildland/core/guide/model';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { createStyles } from '../../../ui/useTheme';
import { Figure } from './Figure';
import { ListItem } from './ListItem';
import { ReaderText } from './ReaderText';
import { Table } from './Table';

export const Block = memo(function Block({ block }: { block: GuideBlock }): ReactNode {
  const styles = useStyles();
  switch (block.type) {
    case 'heading':
      return block.level === 1 ? (
        <ReaderText role="heading" variant="heading" style={styles.heading}>
          {block.runs}
        </ReaderText>
      ) : (
        <ReaderText role="heading" variant="subheading" color="primary" style={styles.subheading}>
          {block.runs}
        </ReaderText>
      );
    case 'paragraph':
      return <ReaderText style={styles.paragraph}>{block.runs}</ReaderText>;
    case 'callout':
      return (
        <View style={styles.callout}>
          <ReaderText>{block.runs}</ReaderText>
        </View>
      );
    case 'listItem':
      return <ListItem item={block} />;
    case 'table':
      return <Table table={block} />;
    case 'figure':
      return <Figure figure={block} />;
  }
});

const useStyles = createStyles((colors) => ({
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
  subheading: { marginTop: SPACING.sm },
  paragraph: { marginVertical: 6 },
  callout: {
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningContainer,
  },
}));
