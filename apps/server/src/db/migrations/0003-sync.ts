export const syncSql = `
  CREATE TABLE scopes (
    scope_id uuid PRIMARY KEY,
    sequence integer NOT NULL DEFAULT 0
  );

  -- Fields are json rather than jsonb, which refuses NUL and lone surrogates in user text.
  CREATE TABLE features (
    feature_id uuid PRIMARY KEY,
    scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    fields json NOT NULL,
    byte_count integer GENERATED ALWAYS AS (octet_length(fields::text)) STORED,
    version integer NOT NULL,
    sequence integer NOT NULL,
    updated_at timestamptz NOT NULL
  );
  CREATE INDEX ON features (scope_id, sequence);

  CREATE TABLE history (
    change_id uuid PRIMARY KEY,
    scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
    feature_id uuid,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    fields json NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL
  );
  CREATE INDEX ON history (scope_id, feature_id, version);
`;
