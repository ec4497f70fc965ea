import type { Feature } from '../model/feature';

export type SyncState = 'pending' | 'synced';

export function getSyncState(feature: Feature): SyncState {
  return feature.localChangeIds.length > 0 ? 'pending' : 'synced';
}
