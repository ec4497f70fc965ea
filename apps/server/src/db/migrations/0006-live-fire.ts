export const liveFireSql = `
  CREATE TABLE feed_copies (
    cache_key text PRIMARY KEY,
    items json,
    fetched_at timestamptz,
    refresh_at timestamptz NOT NULL
  );
`;
