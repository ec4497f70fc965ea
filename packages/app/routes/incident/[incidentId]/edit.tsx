import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditIncidentScreen } from '../../../src/features/incidents/EditIncidentScreen';

export default function EditIncidentRoute(): ReactNode {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  return <EditIncidentScreen incidentId={incidentId} />;
}
