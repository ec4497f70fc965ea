import type { StyleStore } from '@wildland/core/offline/downloadRegion';
import type { BaseMapId } from '@wildland/core/tiles/baseMaps';

/** Hosted base maps that the map library draws, and stores for offline use, by itself. */
export interface NativeStyles extends StyleStore {
  styleUrls: Partial<Record<BaseMapId, string>>;
}
