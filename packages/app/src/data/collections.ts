import type { Feature } from '@wildland/core/model/feature';
import type { Incident } from '@wildland/core/model/incident';
import type { Member } from '@wildland/core/model/member';
import type { Collection } from './database/collection';

/** The partition of an incident's map, or of the personal map when `incidentId` is null. */
export function getMapPartition(incidentId: string | null): string {
  return incidentId ?? 'personal';
}

export const featureCollection: Collection<Feature> = {
  name: 'features',
  getId: (feature) => feature.id,
  getPartition: (feature) => getMapPartition(feature.incidentId),
};

export const incidentCollection: Collection<Incident> = {
  name: 'incidents',
  getId: (incident) => incident.id,
};

export function getMemberId(member: Pick<Member, 'incidentId' | 'userId'>): string {
  return `${member.incidentId}/${member.userId}`;
}

export const memberCollection: Collection<Member> = {
  name: 'members',
  getId: getMemberId,
  getPartition: (member) => member.incidentId,
};
