import type { IncidentFields } from '@wildland/core/model/incident';
import type { Role } from '@wildland/core/model/member';
import type { Generated, JSONColumnType } from 'kysely';

export interface IncidentTables {
  incidents: {
    incidentId: string;
    fields: JSONColumnType<IncidentFields>;
    inviteCode: string;
    version: number;
    sequence: number;
    updatedAt: Date;
  };
  memberships: {
    incidentId: string;
    userId: string;
    role: Role;
    joinedAt: Generated<Date>;
    sequence: number;
  };
}
