import { beforeEach, describe, expect, it, vi } from 'vitest';
import { computeSha256 } from '../../apps/server/src/sha256.ts';
import { createTestBackend, postSession, sendDelete } from './support/testServer.ts';

const appleTokenClient = {
  fetchRefreshToken: vi.fn(async (code) => `refresh-token-for-${code}`),
  revokeRefreshToken: vi.fn(async () => undefined),
};
const { database, issueToken, selectRows, startServer } = await createTestBackend();
const serverUrl = await startServer({}, appleTokenClient);

async function signIn(provider, extraFields = {}) {
  const identityToken = await issueToken(provider);
  return (await postSession(serverUrl, { provider, identityToken, ...extraFields })).json();
}

const signOut = ({ sessionToken }) => sendDelete(`${serverUrl}/auth/session`, sessionToken);
const deleteAccount = ({ sessionToken }) => sendDelete(`${serverUrl}/account`, sessionToken);

beforeEach(async () => {
  await database.query('DELETE FROM users');
});

describe('POST /auth/session', () => {
  it("takes the name from Google's token", async () => {
    expect(await signIn('google')).toEqual({
      userId: expect.any(String),
      displayName: 'Robin Ashby',
      sessionToken: expect.any(String),
    });
  });

  it('returns the same user and name on a later Apple sign-in', async () => {
    const { userId } = await signIn('apple', { displayName: " Zoë O'Neil\0" });
    expect(await signIn('apple')).toMatchObject({ userId, displayName: "Zoë O'Neil" });
  });

  it('treats one subject at two providers as two users', async () => {
    expect((await signIn('apple')).userId).not.toBe((await signIn('google')).userId);
  });

  it('stores the session token only as a hash', async () => {
    const { userId, sessionToken } = await signIn('google');
    expect(await selectRows('sessions')).toEqual([
      { token_hash: computeSha256(sessionToken), user_id: userId, created_at: expect.any(Date) },
    ]);
  });

  it('succeeds if Apple refuses the authorization code', async () => {
    appleTokenClient.fetchRefreshToken.mockRejectedValueOnce(new Error('invalid_grant'));
    expect(await signIn('apple', { authorizationCode: 'used' })).toHaveProperty('sessionToken');
  });
});

describe('DELETE /auth/session', () => {
  it('ends only the given session', async () => {
    const [endedSession, otherSession] = [await signIn('google'), await signIn('google')];
    await signOut(endedSession);

    expect((await deleteAccount(endedSession)).status).toBe(401);
    expect((await deleteAccount(otherSession)).status).toBe(204);
  });

  it('succeeds for a session that has already ended', async () => {
    expect((await signOut({ sessionToken: 'ended' })).status).toBe(204);
  });
});

describe('DELETE /account', () => {
  it("removes the user and all their sessions, and no one else's", async () => {
    const { userId: otherUserId } = await signIn('apple');
    await signIn('google');
    await deleteAccount(await signIn('google'));

    expect(await selectRows('users')).toMatchObject([{ id: otherUserId }]);
    expect(await selectRows('sessions')).toMatchObject([{ user_id: otherUserId }]);
  });

  it('requires a session', async () => {
    expect((await fetch(`${serverUrl}/account`, { method: 'DELETE' })).status).toBe(401);
  });

  it('revokes an Apple sign-in', async () => {
    await deleteAccount(await signIn('apple', { authorizationCode: 'first' }));
    expect(appleTokenClient.revokeRefreshToken).toHaveBeenCalledWith('refresh-token-for-first');
  });

  it('succeeds if the revocation fails', async () => {
    appleTokenClient.revokeRefreshToken.mockRejectedValueOnce(new Error('timeout'));
    const response = await deleteAccount(await signIn('apple', { authorizationCode: 'second' }));
    expect(response.status).toBe(204);
  });
});
