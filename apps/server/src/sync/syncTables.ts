import type { FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface SyncTables {
  /** A unit of sync: an incident (by incident id) or a personal map (by user id). */
  scopes: {
    scopeId: string;
    sequence: Generated<number>;
  };
  features: {
    featureId: string;
    scopeId: string;
    authorId: string | null;
    fields: JSONColumnType<FeatureFields>;
    byteCount: GeneratedAlways<number>;
    version: number;
    sequence: number;
    updatedAt: Date;
  };
  /** Every accepted change, including the values that lost a merge. */
  history: {
    changeId: string;
    scopeId: string;
    /** Null for a change to the incident itself. */
    featureId: string | null;
    authorId: string | null;
    fields: JSONColumnType<Partial<FeatureFields & IncidentFields>>;
    version: number;
    updatedAt: Date;
  };
}
