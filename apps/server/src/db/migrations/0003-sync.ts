export const syncSql = `
  CREATE TABLE sync_epoch (epoch uuid NOT NULL);
  INSERT INTO sync_epoch VALUES (gen_random_uuid());

  CREATE TABLE scopes (
    scope_id uuid PRIMARY KEY,
    sequence integer NOT NULL DEFAULT 0,
    details_sequence integer NOT NULL DEFAULT 0,
    deleted_at timestamptz
  );

  -- Fields are json rather than jsonb, which refuses NUL and lone surrogates in user text.
  CREATE TABLE features (
    feature_id uuid PRIMARY KEY,
    scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    fields json,
    conflicts json,
    byte_count integer GENERATED ALWAYS AS (
      coalesce(octet_length(fields::text), 0) + coalesce(octet_length(conflicts::text), 0)
    ) STORED,
    version integer NOT NULL,
    sequence integer NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz
  );
  CREATE INDEX ON features (scope_id, sequence);
  CREATE INDEX ON features (deleted_at) WHERE deleted_at IS NOT NULL;

  CREATE TABLE history (
    change_id uuid PRIMARY KEY,
    scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
    record_id uuid NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    relay_id uuid REFERENCES users ON DELETE SET NULL,
    fields json NOT NULL,
    field_names text[] NOT NULL,
    lost_field_names text[] NOT NULL,
    version integer NOT NULL,
    updated_at timestamptz NOT NULL
  );
  CREATE INDEX ON history (scope_id, record_id, version);

  CREATE TABLE notices (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    scope_id uuid REFERENCES scopes ON DELETE CASCADE,
    sequence integer,
    feature_id uuid NOT NULL,
    overwrite json NOT NULL,
    byte_count integer GENERATED ALWAYS AS (octet_length(overwrite::text)) STORED,
    PRIMARY KEY (user_id, scope_id, sequence)
  );
  CREATE INDEX ON notices (scope_id, feature_id);

  CREATE TABLE scheduled_jobs (
    name text PRIMARY KEY,
    started_at timestamptz NOT NULL
  );
`;
