import { randomBytes } from 'node:crypto';
import type { IdentityProvider, SessionResponse } from '@tactwell/core/api';
import type { Database } from '../database/database.ts';
import { computeSha256 } from '../sha256.ts';

export interface SignIn {
  provider: IdentityProvider;
  subject: string;
  displayName: string | null;
  appleRefreshToken: string | null;
}

/** Starts a session, and creates the user on their first sign-in. A null keeps the stored value. */
export async function createSession(database: Database, signIn: SignIn): Promise<SessionResponse> {
  const { provider, subject, displayName, appleRefreshToken } = signIn;
  const sessionToken = randomBytes(32).toString('base64url');
  const { rows } = await database.query<Omit<SessionResponse, 'sessionToken'>>(
    `WITH signed_in_user AS (
       INSERT INTO users (provider, subject, display_name, apple_refresh_token)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (provider, subject) DO UPDATE SET
         display_name = coalesce(excluded.display_name, users.display_name),
         apple_refresh_token = coalesce(excluded.apple_refresh_token, users.apple_refresh_token)
       RETURNING id, display_name
     ), new_session AS (
       INSERT INTO sessions (token_hash, user_id) SELECT $5, id FROM signed_in_user
     )
     SELECT id AS "userId", display_name AS "displayName" FROM signed_in_user`,
    [provider, subject, displayName, appleRefreshToken, computeSha256(sessionToken)],
  );
  if (!rows[0]) throw new Error('The upsert into users returned no row');
  return { ...rows[0], sessionToken };
}

export async function deleteSession(database: Database, sessionToken: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [computeSha256(sessionToken)]);
}

/** Deletes the session's user with all their sessions. Returns null if the session is unknown. */
export async function deleteUser(database: Database, sessionToken: string) {
  const { rows } = await database.query<Pick<SignIn, 'appleRefreshToken'>>(
    `DELETE FROM users WHERE id = (SELECT user_id FROM sessions WHERE token_hash = $1)
     RETURNING apple_refresh_token AS "appleRefreshToken"`,
    [computeSha256(sessionToken)],
  );
  return rows[0] ?? null;
}
