import type { Incident } from '@wildland/core/model/incident';
import type { Role } from '@wildland/core/model/member';
import { formatCount } from '@wildland/core/units/quantities';

const PERSONAL_MAP_NAME = 'My map';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const STATUS_LABELS: Record<Incident['status'], string> = {
  active: 'Active',
  archived: 'Archived',
};

export function getMapName(incident: Incident | null): string {
  return incident?.name ?? PERSONAL_MAP_NAME;
}

/** An incident that has not synced yet has no member records, but it has its owner. */
export function formatMemberCount(memberCount: number): string {
  return formatCount(Math.max(1, memberCount), 'member');
}
