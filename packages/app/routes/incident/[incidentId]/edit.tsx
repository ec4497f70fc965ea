import type { ReactNode } from 'react';
import { EditIncidentScreen } from '../../../src/features/incidents/EditIncidentScreen';
import { IncidentLoader } from '../../../src/features/incidents/IncidentLoader';

export default function EditIncidentRoute(): ReactNode {
  return (
    <IncidentLoader>{(incident) => <EditIncidentScreen incident={incident} />}</IncidentLoader>
  );
}
