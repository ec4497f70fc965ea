import {
  FEED_REFRESH_INTERVAL_MS,
  FEED_RETRY_INTERVAL_MS,
  snapToGrid,
  type FeedResponse,
  type LiveFeed,
} from '@wildland/core/liveFire/liveFeeds';
import type { Position } from '@wildland/core/model/geometry';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import type { ServerContext } from '../context';

/** Caches one feed in PostgreSQL, so that all replicas share one request to its provider. */
export class FeedCache<Item> {
  private readonly refreshesByKey = new Map<string, Promise<void>>();

  constructor(
    private readonly context: ServerContext,
    private readonly feed: LiveFeed<Item>,
    private readonly fetchItems: (gridPoint: Position) => Promise<Item[]>,
  ) {}

  /** The last good copy for `position`, refreshed first if it is due. */
  async readCopy(position: Position): Promise<Result<FeedResponse<Item>, 'provider_failed'>> {
    const { db, clock } = this.context;
    const gridPoint = snapToGrid(this.feed, position);
    const cacheKey = `${this.feed.endpoint.path}/${gridPoint.join()}`;
    const refresh =
      this.refreshesByKey.get(cacheKey) ??
      this.refreshIfDue(cacheKey, gridPoint).finally(() => this.refreshesByKey.delete(cacheKey));
    this.refreshesByKey.set(cacheKey, refresh);
    await refresh;

    const { items, fetchedAt } = await db
      .selectFrom('feedCopies')
      .select(['items', 'fetchedAt'])
      .where('cacheKey', '=', cacheKey)
      .executeTakeFirstOrThrow();
    if (!fetchedAt) return createFailure('provider_failed');
    return createSuccess({
      items: items as Item[],
      ageMs: clock.getTimeMs() - fetchedAt.getTime(),
    });
  }

  private async refreshIfDue(cacheKey: string, gridPoint: Position): Promise<void> {
    const { db, clock, server } = this.context;
    const nowMs = clock.getTimeMs();
    if (!(await this.claimRefresh(cacheKey, nowMs))) return;

    const items = await this.fetchItems(gridPoint).catch((error: unknown) => {
      server.log.warn(`Refreshing ${this.feed.endpoint.path} failed: ${String(error)}`);
      return null;
    });
    if (!items) return;
    await db
      .updateTable('feedCopies')
      .set({
        items: JSON.stringify(items),
        fetchedAt: new Date(nowMs),
        refreshAt: new Date(nowMs + FEED_REFRESH_INTERVAL_MS),
      })
      .where('cacheKey', '=', cacheKey)
      .execute();
  }

  /** Returns false when no refresh is due. A claim also sets the retry time, in case the fetch fails. */
  private async claimRefresh(cacheKey: string, nowMs: number): Promise<boolean> {
    const refreshAt = new Date(nowMs + FEED_RETRY_INTERVAL_MS);
    const { numInsertedOrUpdatedRows } = await this.context.db
      .insertInto('feedCopies')
      .values({ cacheKey, refreshAt })
      .onConflict((conflict) =>
        conflict
          .column('cacheKey')
          .doUpdateSet({ refreshAt })
          .where('feedCopies.refreshAt', '<=', new Date(nowMs)),
      )
      .executeTakeFirst();
    return numInsertedOrUpdatedRows === 1n;
  }
}
