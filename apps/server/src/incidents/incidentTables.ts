import type { IncidentFields } from '@wildland/core/model/incident';
import type { RemovalReason, Role } from '@wildland/core/model/member';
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
  /** Current members only, so that no query can mistake a former member for one. */
  memberships: {
    incidentId: string;
    userId: string;
    role: Role;
    joinedAt: Generated<Date>;
    sequence: number;
  };
  /** Ended memberships. A user has a row here or in `memberships` for an incident, never both. */
  removals: {
    incidentId: string;
    userId: string;
    reason: RemovalReason;
    /** The member's role and the incident's invite code when the membership ended. */
    role: Role;
    inviteCode: string;
    sequence: number;
  };
}
