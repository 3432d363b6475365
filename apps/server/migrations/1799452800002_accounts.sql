-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  -- The identity token's sub claim. An email address can change or pass to someone else.
  subject text NOT NULL,
  display_name text,
  -- Used only to revoke the sign-in when the account is deleted.
  apple_refresh_token text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (provider, subject)
);

CREATE TABLE sessions (
  -- The SHA-256 of the session token.
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON sessions (user_id);

-- Down Migration
DROP TABLE sessions, users;
