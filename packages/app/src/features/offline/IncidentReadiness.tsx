import type { Incident } from '@wildland/core/model/incident';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Divider } from '../../ui/ListGroup';
import { ReadinessRow } from './ReadinessRow';
import { useOfflineReadiness } from './useOfflineReadiness';

/** For an incident's card: a badge once the incident is ready offline. */
export function ReadyOfflineBadge({ incidentId }: { incidentId: string }): ReactNode {
  const { status } = useOfflineReadiness(incidentId);
  return status === 'ready' && <Badge icon={CircleCheck} label="Ready offline" />;
}

/** For an incident's card: a last row for as long as the incident is not ready offline. */
export function NotReadyOfflineRow({ incident }: { incident: Incident }): ReactNode {
  const readiness = useOfflineReadiness(incident.id);
  if (readiness.status === 'ready' || readiness.status === 'no_features') return null;
  return (
    <>
      <Divider />
      <ReadinessRow incident={incident} readiness={readiness} />
    </>
  );
}
