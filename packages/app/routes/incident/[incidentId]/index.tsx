import type { ReactNode } from 'react';
import { IncidentLoader } from '../../../src/features/incidents/IncidentLoader';
import { IncidentOptionsScreen } from '../../../src/features/incidents/IncidentOptionsScreen';

export default function IncidentOptionsRoute(): ReactNode {
  return (
    <IncidentLoader>{(incident) => <IncidentOptionsScreen incident={incident} />}</IncidentLoader>
  );
}
