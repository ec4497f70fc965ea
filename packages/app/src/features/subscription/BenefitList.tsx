import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

const BENEFITS = [
  {
    icon: Users,
    title: 'Shared maps and live locations',
    subtitle: 'On as many incidents as you work',
  },
  { icon: RefreshCw, title: 'Sync', subtitle: 'Across your phones and desktop' },
  {
    icon: Layers,
    title: 'Every base map and overlay',
    subtitle: 'Topo, imagery, slope, land ownership',
  },
  {
    icon: FileText,
    title: 'PDF maps and printing',
    subtitle: 'Bring in the ops map, or print your own',
  },
];

export function BenefitList(): ReactNode {
  return (
    <Section title="What’s included">
      <ListGroup>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListGroup>
      <Notice
        icon={ShieldCheck}
        message="Always free: the pocket guide, the National Map, one incident, drawing, guide-me, alerts, field tools, and feature import and export."
      />
    </Section>
  );
}
