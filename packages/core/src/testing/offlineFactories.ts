import type { OfflineRegion } from '../offline/offlineRegion';

/** By default a ready region of about 3 km a side in Yosemite. */
export function buildRegion(overrides: Partial<OfflineRegion> = {}): OfflineRegion {
  return {
    id: 'region-1',
    name: 'Ridge 4',
    bounds: [-119.53, 37.72, -119.5, 37.75],
    maxZoom: 14,
    baseMapId: 'national-map',
    overlayLayerIds: [],
    state: 'ready',
    error: null,
    progress: 1,
    sizeBytes: 1e6,
    ...overrides,
  };
}
