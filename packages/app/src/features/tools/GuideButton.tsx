import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { openGuideSection } from '../guide/guideNavigation';
import type { Tool } from './tools';

export function GuideButton({ tool }: { tool: Tool }): ReactNode {
  return (
    <IconButton
      label="Open in the guide"
      icon={BookOpen}
      variant="plain"
      onPress={() => openGuideSection(tool.guideSectionId, { blockIndex: 0 })}
    />
  );
}
