import type { IncidentRecord } from '../model/incident';
import type { Role } from '../model/member';

export type ReadOnlyReason = 'viewer' | 'archived';

/** The parts of an incident that decide edit access; null stands for the personal map. */
type EditContext = Pick<IncidentRecord, 'role' | 'status'> | null;

export function getReadOnlyReason(incident: EditContext): ReadOnlyReason | null {
  if (incident?.role === 'viewer') return 'viewer';
  return incident?.status === 'archived' ? 'archived' : null;
}

export function canEditFeature(incident: EditContext): boolean {
  return getReadOnlyReason(incident) === null;
}

export function canManageIncident(role: Role): boolean {
  return role === 'owner';
}

/** A joiner becomes an editor, so a viewer who held the code could grant edit access. */
export function canReadInviteCode(role: Role): boolean {
  return role !== 'viewer';
}
