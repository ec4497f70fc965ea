import { randomUUID } from 'node:crypto';
import { buildFeatureFields } from '../model/feature';
import {
  INITIAL_CURSOR,
  type FeatureChange,
  type IncidentChange,
  type SyncResponse,
} from '../sync/protocol';
import { buildAccount, buildIncidentDetails, buildPoint } from './factories';

function buildChangeBase() {
  return { changeId: randomUUID(), baseVersion: 0, baseChangeIds: [], updatedAt: 0 };
}

/** By default, a change that creates a waypoint on the personal map. */
export function buildFeatureChange(overrides: Partial<FeatureChange> = {}): FeatureChange {
  return {
    type: 'feature',
    ...buildChangeBase(),
    featureId: randomUUID(),
    incidentId: null,
    fields: buildFeatureFields({ geometry: buildPoint(), name: 'Waypoint 1' }, 0),
    ...overrides,
  };
}

/** A change to version 1 of the feature that `creation` created. */
export function buildFeatureEdit(creation: FeatureChange, overrides: Partial<FeatureChange>) {
  const { featureId, incidentId } = creation;
  return buildFeatureChange({ featureId, incidentId, baseVersion: 1, ...overrides });
}

/** By default, a change that creates an incident. */
export function buildIncidentChange(overrides: Partial<IncidentChange> = {}): IncidentChange {
  return {
    type: 'incident',
    ...buildChangeBase(),
    incidentId: randomUUID(),
    fields: { ...buildIncidentDetails(), status: 'active', deleted: false },
    ...overrides,
  };
}

export function buildSyncResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  return {
    status: 'ok',
    processedCount: 0,
    serverChanges: [],
    created: [],
    rejected: [],
    cursor: INITIAL_CURSOR,
    hasMore: false,
    account: buildAccount(),
    ...overrides,
  };
}
