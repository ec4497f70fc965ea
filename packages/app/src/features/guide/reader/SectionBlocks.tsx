import type { GuideSection } from '@wildland/core/guide/model';
import { formatPage } from '@wildland/core/guide/pages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Divider } from '../../../ui/ListGroup';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { Block } from './Block';
import { ChecklistItem } from './ChecklistItem';
import { useReader } from './ReaderContext';
import { useChecklist } from './useChecklist';

interface SectionBlocksProps {
  section: GuideSection;
  onBlockLayout: (blockIndex: number, y: number) => void;
}

function PageDivider({ page }: { page: string }): ReactNode {
  return (
    <Row gap="sm" style={{ marginTop: SPACING.lg }}>
      <Text variant="sectionLabel" color="textMuted">
        {formatPage(page)}
      </Text>
      <Column grow>
        <Divider />
      </Column>
    </Row>
  );
}

export function SectionBlocks({ section, onBlockLayout }: SectionBlocksProps): ReactNode {
  const { checkedIndexes, toggleItem } = useChecklist(section.id);
  const { fontSize } = useReader().typography.body;
  return section.blocks.map((block, index) => (
    // A browser reports no layout for a block that only moves, so a new font step remounts each.
    <View
      key={`${fontSize}/${index}`}
      onLayout={({ nativeEvent }) => onBlockLayout(index, nativeEvent.layout.y)}
    >
      {block.page !== (section.blocks[index - 1] ?? section).page && (
        <PageDivider page={block.page} />
      )}
      {block.type === 'listItem' && block.isCheckable ? (
        <ChecklistItem
          item={block}
          isChecked={checkedIndexes.includes(index)}
          onPress={() => toggleItem(index)}
        />
      ) : (
        <Block block={block} />
      )}
    </View>
  ));
}
