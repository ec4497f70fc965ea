export const positionsSql = `
  -- A NULL reading is a tombstone: it keeps a report that was in flight when sharing was turned
  -- off from restoring the position.
  CREATE TABLE positions (
    incident_id uuid,
    user_id uuid,
    reading json,
    recorded_at timestamptz NOT NULL,
    PRIMARY KEY (incident_id, user_id),
    FOREIGN KEY (incident_id, user_id) REFERENCES memberships ON DELETE CASCADE
  );
`;
