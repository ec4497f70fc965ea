export const incidentsSql = `
  CREATE TABLE incidents (
    incident_id uuid PRIMARY KEY REFERENCES scopes ON DELETE CASCADE,
    fields json NOT NULL,
    invite_code text NOT NULL UNIQUE,
    version integer NOT NULL,
    sequence integer NOT NULL,
    updated_at timestamptz NOT NULL
  );

  CREATE TABLE memberships (
    incident_id uuid REFERENCES incidents ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'editor', 'viewer')),
    joined_at timestamptz NOT NULL DEFAULT now(),
    sequence integer NOT NULL,
    PRIMARY KEY (incident_id, user_id)
  );
  CREATE INDEX ON memberships (user_id);
  CREATE UNIQUE INDEX ON memberships (incident_id) WHERE role = 'owner';

  -- user_id has no foreign key: other members' devices must learn of a deleted account too.
  CREATE TABLE removals (
    incident_id uuid REFERENCES incidents ON DELETE CASCADE,
    user_id uuid,
    reason text NOT NULL CHECK (reason IN ('removed', 'left', 'deleted')),
    role text NOT NULL,
    invite_code text NOT NULL,
    sequence integer NOT NULL,
    PRIMARY KEY (incident_id, user_id)
  );
  CREATE INDEX ON removals (user_id);
`;
