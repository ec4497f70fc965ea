export const attachmentsSql = `
  CREATE TABLE attachments (
    attachment_id uuid PRIMARY KEY,
    scope_id uuid NOT NULL REFERENCES scopes ON DELETE CASCADE,
    feature_id uuid REFERENCES features ON DELETE CASCADE,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    file_name text NOT NULL,
    size_bytes integer NOT NULL,
    status text NOT NULL DEFAULT 'uploading' CHECK (status IN ('uploading', 'complete', 'deleted')),
    received_chunk_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    upload_started_at timestamptz NOT NULL
  );
  CREATE INDEX ON attachments (scope_id);
  CREATE INDEX ON attachments (feature_id);

  CREATE TABLE attachment_chunks (
    attachment_id uuid REFERENCES attachments ON DELETE CASCADE,
    chunk_index integer,
    bytes bytea NOT NULL,
    PRIMARY KEY (attachment_id, chunk_index)
  );
`;
