-- Up Migration
-- Unlogged, because every request writes here and a crash may safely reset the counts.
CREATE UNLOGGED TABLE rate_limits (
  client_address text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration
DROP TABLE rate_limits;
