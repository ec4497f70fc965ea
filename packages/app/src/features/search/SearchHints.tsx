import Crosshair from 'lucide-react-native/icons/crosshair';
import Mountain from 'lucide-react-native/icons/mountain';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function SearchHints(): ReactNode {
  return (
    <Section title="Works without signal">
      <ListGroup>
        <ListRow icon={Shapes} title="Features on this map" subtitle="DP-20, safety zone" />
        <ListRow icon={Mountain} title="Places in the US and Canada" subtitle="Bald Mtn, Bend OR" />
        <ListRow
          icon={Crosshair}
          title="Coordinates in any format"
          subtitle={'37 44.212 119 30.871\n11S KB 78427 79598'}
        />
      </ListGroup>
    </Section>
  );
}
