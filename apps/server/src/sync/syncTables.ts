import type { Conflict, FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import type { IncidentOverwrite, Overwrite } from '@wildland/core/sync/protocol';
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from 'kysely';

type NullableJsonColumn<Value> = ColumnType<Value | null, string | null, string | null>;

export interface SyncTables {
  /** One row, which the operator replaces after restoring a backup. */
  syncEpoch: { epoch: string };
  /** A unit of sync: an incident (by incident id) or a personal map (by user id). */
  scopes: {
    scopeId: string;
    sequence: Generated<number>;
    /** The last sequence number that went to the incident itself, a membership or a removal. */
    detailsSequence: Generated<number>;
    /** Set from an incident's deletion until its purge. */
    deletedAt: Date | null;
  };
  features: {
    featureId: string;
    scopeId: string;
    authorId: string | null;
    /** Null for the tombstone of a purged feature. */
    fields: NullableJsonColumn<FeatureFields>;
    conflicts: NullableJsonColumn<Conflict[]>;
    byteCount: GeneratedAlways<number>;
    version: number;
    sequence: number;
    updatedAt: Date;
    /** When the last change to a deleted feature arrived; null for a live or purged one. */
    deletedAt: Date | null;
  };
  /** Every accepted change, including the values that lost a merge. */
  history: {
    changeId: string;
    scopeId: string;
    /** The id of the feature or incident. */
    recordId: string;
    authorId: string | null;
    /** The user who sent the change, when that was not its author. */
    relayId: string | null;
    /** Empty after a purge. */
    fields: JSONColumnType<Partial<FeatureFields & IncidentFields>>;
    fieldNames: string[];
    lostFieldNames: string[];
    version: number;
    updatedAt: Date;
  };
  /** Tells one user that a concurrent change overwrote values of theirs. */
  notices: {
    userId: string;
    scopeId: string;
    sequence: number;
    /** The incident's id, in a notice about its details. */
    featureId: string;
    overwrite: JSONColumnType<Overwrite | IncidentOverwrite>;
    byteCount: GeneratedAlways<number>;
  };
  scheduledJobs: { name: string; startedAt: Date };
}
