import { getReadOnlyReason, type ReadOnlyReason } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import { useCurrentIncident } from '../incidents/useIncidents';

export const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  viewer: 'You’re a viewer. Ask the owner to make you an editor.',
  archived: 'This incident is archived, so its map can’t be changed.',
};

interface MapContent {
  /** Null for the personal map, as is `incidentId`. */
  incident: Incident | null;
  incidentId: string | null;
  readOnlyReason: ReadOnlyReason | null;
}

/** What the main map shows. For components that `MapScreen` renders, once incidents have loaded. */
export function useMapContent(): MapContent {
  const incident = useCurrentIncident() ?? null;
  return {
    incident,
    incidentId: incident?.id ?? null,
    readOnlyReason: getReadOnlyReason(incident),
  };
}
