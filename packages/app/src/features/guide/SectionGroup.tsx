import type { GuideSection } from '@wildland/core/guide/model';
import { formatPageRange } from '@wildland/core/guide/pages';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ChapterTab } from './ChapterTab';
import { openGuideSection } from './guideNavigation';

export function SectionGroup({ sections }: { sections: GuideSection[] }): ReactNode {
  return (
    <ListGroup>
      {sections.map((section) => (
        <ListRow
          key={section.id}
          leading={<ChapterTab chapterId={section.chapterId} />}
          title={section.title}
          subtitle={formatPageRange(section)}
          onPress={() => openGuideSection(section.id)}
        />
      ))}
    </ListGroup>
  );
}
