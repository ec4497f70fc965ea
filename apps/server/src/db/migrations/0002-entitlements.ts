export const entitlementsSql = `
  CREATE TABLE entitlements (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('none', 'trial', 'active', 'expired')),
    product_id text,
    expires_at timestamptz
  );
`;
