import type { Incident } from '@wildland/core/model/incident';
import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useIncident } from './useIncidents';

/** Reads the incident that the route's `incidentId` parameter names. */
export function IncidentLoader({
  children,
}: {
  children: (incident: Incident) => ReactNode;
}): ReactNode {
  const incident = useIncident(useLocalSearchParams<{ incidentId: string }>().incidentId);
  if (incident === undefined) return null;
  if (incident) return children(incident);
  return (
    <Screen title="Incident">
      <EmptyState
        icon={MapPinOff}
        title="This incident isn’t on this device"
        message="It was deleted, or you’re not a member."
      />
    </Screen>
  );
}
