import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { TOOLS } from '../../tools/tools';

/** Opens the tool that belongs to a section, if there is one. */
export function ToolButton({ sectionId }: { sectionId: string }): ReactNode {
  const tool = Object.values(TOOLS).find(({ guideSectionId }) => guideSectionId === sectionId);
  return (
    tool && (
      <Column style={{ paddingVertical: SPACING.sm }}>
        <Button
          variant="secondary"
          label={tool.actionLabel}
          icon={tool.icon}
          onPress={() => router.push(tool.path)}
        />
      </Column>
    )
  );
}
