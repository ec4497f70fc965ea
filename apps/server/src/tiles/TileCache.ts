import { deserialize, serialize } from 'node:v8';
import type { Result } from '@wildland/core/result';
import type { Clock } from '@wildland/core/time/clock';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import type { DiskCache } from './DiskCache';
import type { TileError } from './upstream/TileUpstream';

export const TILE_MAX_AGE_MS = 30 * DAY_MS;
// Short, because a provider that moves its service answers 404 for every tile.
const NOT_FOUND_MAX_AGE_MS = HOUR_MS;

type LoadResult<Value> = Result<Value, TileError>;

interface CacheEntry<Value> {
  result: LoadResult<Value>;
  expiresAtMs: number;
}

/** Caches tiles on disk, coalesces equal requests, and serves stale tiles when loading fails. */
export class TileCache {
  private readonly pendingResults = new Map<string, Promise<LoadResult<unknown>>>();

  constructor(
    private readonly diskCache: DiskCache,
    private readonly clock: Clock,
  ) {}

  getOrLoad<Value>(
    key: string,
    loadValue: () => Promise<LoadResult<Value>>,
  ): Promise<LoadResult<Value>> {
    const pendingResult =
      this.pendingResults.get(key) ??
      this.readThrough(key, loadValue).finally(() => this.pendingResults.delete(key));
    this.pendingResults.set(key, pendingResult);
    return pendingResult as Promise<LoadResult<Value>>;
  }

  private async readThrough<Value>(
    key: string,
    loadValue: () => Promise<LoadResult<Value>>,
  ): Promise<LoadResult<Value>> {
    const cachedEntry = await this.readEntry<Value>(key);
    if (cachedEntry && cachedEntry.expiresAtMs > this.clock.getTimeMs()) return cachedEntry.result;

    const result = await loadValue();
    if (!result.ok && cachedEntry?.result.ok) return cachedEntry.result;
    if (!result.ok && result.error === 'unavailable') return cachedEntry?.result ?? result;

    const maxAgeMs = result.ok ? TILE_MAX_AGE_MS : NOT_FOUND_MAX_AGE_MS;
    const entry: CacheEntry<Value> = { result, expiresAtMs: this.clock.getTimeMs() + maxAgeMs };
    await this.diskCache.writeEntry(key, serialize(entry));
    return result;
  }

  private async readEntry<Value>(key: string): Promise<CacheEntry<Value> | null> {
    const bytes = await this.diskCache.readEntry(key);
    try {
      return bytes && (deserialize(bytes) as CacheEntry<Value>);
    } catch {
      // A power failure can truncate a file. Loading the tile again replaces it.
      return null;
    }
  }
}
