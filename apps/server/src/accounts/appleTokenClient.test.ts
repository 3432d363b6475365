import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createAppleTokenClient } from './appleTokenClient.ts';

const { privateKey, publicKey } = await generateKeyPair('ES256', { extractable: true });
const config = {
  APPLE_CLIENT_ID: 'app.tactwell',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: await exportPKCS8(privateKey),
};
const client = await createAppleTokenClient(config);

/** Returns the list to which each request's URL and form fields are added. */
function stubFetch(response) {
  const requests = [];
  vi.stubGlobal('fetch', async (url, { body }) => {
    requests.push({ url, ...Object.fromEntries(body) });
    return response;
  });
  return requests;
}

afterEach(() => vi.unstubAllGlobals());

describe('the Apple token client', () => {
  it('exchanges an authorization code for a refresh token', async () => {
    const requests = stubFetch(Response.json({ refresh_token: 'refresh' }));

    expect(await client.fetchRefreshToken('code')).toBe('refresh');
    expect(requests).toMatchObject([
      {
        url: 'https://appleid.apple.com/auth/token',
        grant_type: 'authorization_code',
        code: 'code',
      },
    ]);
  });

  it('revokes a refresh token', async () => {
    const requests = stubFetch(new Response());
    await client.revokeRefreshToken('refresh');

    expect(requests).toMatchObject([
      { url: 'https://appleid.apple.com/auth/revoke', client_id: 'app.tactwell', token: 'refresh' },
    ]);
  });

  it("signs its client secret with the team's key", async () => {
    const requests = stubFetch(new Response());
    await client.revokeRefreshToken('refresh');

    expect(await jwtVerify(requests[0].client_secret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.tactwell', aud: 'https://appleid.apple.com' },
    });
  });

  it('rejects when Apple refuses', async () => {
    stubFetch(Response.json({ error: 'invalid_client' }, { status: 400 }));
    await expect(client.revokeRefreshToken('refresh')).rejects.toThrow('status 400');
  });

  it('refuses a key without its ids', async () => {
    await expect(createAppleTokenClient({ ...config, APPLE_KEY_ID: undefined })).rejects.toThrow(
      'APPLE_KEY_ID',
    );
  });
});
