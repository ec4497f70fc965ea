import type { Result } from '@wildland/core/result';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import type { VectorStyle } from '@wildland/core/tiles/vectorStyle';
import type { OpenProviderId } from './openProviders';

/** `not_found`: the provider has no tile there. `unavailable`: it failed or sent something else. */
export type TileError = 'not_found' | 'unavailable';

export type TileResult = Result<Uint8Array, TileError>;

/** The open-data providers behind the tile endpoint. */
export interface TileUpstream {
  fetchTile: (providerId: OpenProviderId, tile: Tile) => Promise<TileResult>;
  fetchForestServiceStyle: () => Promise<Result<VectorStyle, TileError>>;
}
