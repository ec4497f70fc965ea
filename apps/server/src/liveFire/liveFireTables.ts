import type { ColumnType } from 'kysely';

export interface LiveFireTables {
  /** The last good response of one provider for one grid point. */
  feedCopies: {
    cacheKey: string;
    /** Null until a fetch has succeeded, as is `fetchedAt`. */
    items: ColumnType<unknown[] | null, never, string>;
    fetchedAt: Date | null;
    /** The earliest time of the next request to the provider. */
    refreshAt: Date;
  };
}
