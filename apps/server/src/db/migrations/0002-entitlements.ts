export const entitlementsSql = `
  CREATE TABLE entitlements (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    source text CHECK (source IN ('grant', 'trial', 'purchase')),
    status text NOT NULL CHECK (status IN ('none', 'trial', 'active', 'expired')),
    product_id text,
    expires_at timestamptz,
    PRIMARY KEY (user_id, source)
  );

  CREATE TABLE customers (
    customer_id text PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    subscription jsonb,
    started_read_sequence integer NOT NULL DEFAULT 0,
    stored_read_sequence integer NOT NULL DEFAULT 0
  );
`;
