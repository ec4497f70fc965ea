import type { ReactNode } from 'react';
import { SharedMapsScreen } from '../../../src/features/attachments/sharedMaps/SharedMapsScreen';
import { IncidentLoader } from '../../../src/features/incidents/IncidentLoader';

export default function SharedMapsRoute(): ReactNode {
  return <IncidentLoader>{(incident) => <SharedMapsScreen incident={incident} />}</IncidentLoader>;
}
