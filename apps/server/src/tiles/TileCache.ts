import { deserialize, serialize } from 'node:v8';
import type { Clock } from '@wildland/core/time/clock';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import type { DiskCache } from './DiskCache';
import type { TileResult } from './upstream/TileUpstream';

export const TILE_MAX_AGE_MS = 30 * DAY_MS;
// Short, because a provider that moves its service answers 404 for every tile.
const NOT_FOUND_MAX_AGE_MS = HOUR_MS;

interface CacheEntry {
  result: TileResult;
  expiresAtMs: number;
}

/** Caches tiles on disk, coalesces equal requests, and serves stale tiles when loading fails. */
export class TileCache {
  private readonly pendingResults = new Map<string, Promise<TileResult>>();

  constructor(
    private readonly diskCache: DiskCache,
    private readonly clock: Clock,
  ) {}

  getOrLoad(key: string, loadTile: () => Promise<TileResult>): Promise<TileResult> {
    const pendingResult =
      this.pendingResults.get(key) ??
      this.readThrough(key, loadTile).finally(() => this.pendingResults.delete(key));
    this.pendingResults.set(key, pendingResult);
    return pendingResult;
  }

  private async readThrough(key: string, loadTile: () => Promise<TileResult>): Promise<TileResult> {
    const cachedEntry = await this.readEntry(key);
    if (cachedEntry && cachedEntry.expiresAtMs > this.clock.getTimeMs()) return cachedEntry.result;

    const result = await loadTile();
    if (!result.ok && cachedEntry?.result.ok) return cachedEntry.result;
    if (!result.ok && result.error === 'unavailable') return cachedEntry?.result ?? result;

    const maxAgeMs = result.ok ? TILE_MAX_AGE_MS : NOT_FOUND_MAX_AGE_MS;
    const entry: CacheEntry = { result, expiresAtMs: this.clock.getTimeMs() + maxAgeMs };
    await this.diskCache.writeEntry(key, serialize(entry));
    return result;
  }

  private async readEntry(key: string): Promise<CacheEntry | null> {
    const bytes = await this.diskCache.readEntry(key);
    try {
      return bytes && (deserialize(bytes) as CacheEntry);
    } catch {
      // A power failure can truncate a file. Loading the tile again replaces it.
      return null;
    }
  }
}
