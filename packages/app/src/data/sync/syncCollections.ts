import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import type { Removal } from '@wildland/core/model/member';
import type {
  IncidentOverwrite,
  Overwrite,
  RejectionReason,
  SyncCursor,
} from '@wildland/core/sync/protocol';
import { getMapPartition } from '../collections';
import type { Collection } from '../database/collection';

function getPartition({ incidentId }: { incidentId: string | null }): string {
  return getMapPartition(incidentId);
}

export interface SyncProgress {
  cursor: SyncCursor;
  /** When the device last held everything that the server had; null if it never did. */
  syncedAt: number | null;
  /** True from a server restore until the device has compared its features with the server's. */
  isRecovering: boolean;
}

export const syncProgressCollection: Collection<SyncProgress> = {
  name: 'syncProgress',
  getId: () => 'current',
};

/** Changes to one feature that the server refused. */
export interface RejectedEdit {
  id: string;
  featureId: string;
  incidentId: string | null;
  reason: RejectionReason;
  updatedAt: number;
  changedFields: Partial<FeatureFields>;
  /** The whole feature as this device held it, before the server's record replaced it. */
  fields: FeatureFields;
}

export const rejectedEditCollection: Collection<RejectedEdit> = {
  name: 'rejectedEdits',
  getId: (edit) => edit.id,
  getPartition,
};

/** The user's values for one feature that lost to concurrent changes, until the user reviews them. */
export interface OverwriteNotice extends Omit<Overwrite, 'loser'> {
  changeIds: string[];
  lostFields: Partial<FeatureFields>;
}

export const overwriteNoticeCollection: Collection<OverwriteNotice> = {
  name: 'overwriteNotices',
  getId: (notice) => notice.featureId,
  getPartition,
};

/** Something that sync did to a whole map, kept until the user dismisses it. */
export interface SyncEvent {
  id: string;
  cause: Removal['reason'] | 'restore' | 'incident_rejected' | 'incident_overwritten';
  incidentName: string | null;
  /** How many features were copied to the personal map. */
  copyCount: number;
  /** The incident details that were rejected or overwritten. */
  loss?: IncidentOverwrite;
}

export const syncEventCollection: Collection<SyncEvent> = {
  name: 'syncEvents',
  getId: (event) => event.id,
};

/** The ids of purged features, which a transfer from an outdated device must not bring back. */
export const tombstoneCollection: Collection<{ id: string }> = {
  name: 'tombstones',
  getId: (tombstone) => tombstone.id,
};

/** The device's features as they were when it learned of a server restore. */
export const recoverySnapshotCollection: Collection<{ id: string; feature: Feature }> = {
  name: 'recoverySnapshots',
  getId: (snapshot) => snapshot.id,
  getPartition: (snapshot) => getPartition(snapshot.feature),
};
