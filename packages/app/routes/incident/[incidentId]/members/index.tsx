import type { ReactNode } from 'react';
import { IncidentLoader } from '../../../../src/features/incidents/IncidentLoader';
import { MembersScreen } from '../../../../src/features/members/MembersScreen';

export default function MembersRoute(): ReactNode {
  return <IncidentLoader>{(incident) => <MembersScreen incident={incident} />}</IncidentLoader>;
}
