import type { GuideSection } from '@wildland/core/guide/model';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { guide } from '../bundledGuide';

const DIRECTIONS = [
  { label: 'Next', icon: ArrowRight, offset: 1 },
  { label: 'Previous', icon: ArrowLeft, offset: -1 },
];

/** Changes the open section in place, so that Back still returns to the list in one step. */
export function AdjacentSections({ section }: { section: GuideSection }): ReactNode {
  return (
    <ListGroup>
      {DIRECTIONS.map(({ label, icon, offset }) => {
        const target = guide.sections[guide.sections.indexOf(section) + offset];
        return (
          target && (
            <ListRow
              key={label}
              icon={icon}
              title={label}
              subtitle={target.title}
              trailing={null}
              onPress={() => router.setParams({ sectionId: target.id, block: 0, terms: undefined })}
            />
          )
        );
      })}
    </ListGroup>
  );
}
