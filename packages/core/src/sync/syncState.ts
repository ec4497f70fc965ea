import type { Feature } from '../model/feature';

export type SyncState = 'pending' | 'synced' | 'conflict';

export function getSyncState(feature: Feature): SyncState {
  if (feature.conflicts?.length) return 'conflict';
  return feature.localChangeIds.length > 0 ? 'pending' : 'synced';
}
