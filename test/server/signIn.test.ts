import { createIdentityIssuer } from '@dev/server/identityIssuer.ts';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { verifyIdentityToken } from '../../apps/server/src/accounts/identityTokens.ts';
import { computeSha256 } from '../../apps/server/src/sha256.ts';
import { createTestBackend, postSession } from './support/testServer.ts';

const { issueToken, startServer } = await createTestBackend();
const serverUrl = await startServer();

describe.each(['apple', 'google'])('an identity token from %s', (provider) => {
  const otherProvider = provider === 'apple' ? 'google' : 'apple';

  async function createTokenWithEditedClaims() {
    const [header, , signature] = (await issueToken(provider)).split('.');
    const [, claims] = (await issueToken(provider, { sub: 'another-user' })).split('.');
    return [header, claims, signature].join('.');
  }

  it('starts a session', async () => {
    const identityToken = await issueToken(provider);
    expect((await postSession(serverUrl, { provider, identityToken })).status).toBe(200);
  });

  it.each([
    ['is signed with another key', async () => (await createIdentityIssuer()).issueToken(provider)],
    ['has edited claims', createTokenWithEditedClaims],
    ['is unsigned', async () => new UnsecuredJWT(decodeJwt(await issueToken(provider))).encode()],
    ['has expired', () => issueToken(provider, { exp: Math.floor(Date.now() / 1000) - 1 })],
    ['has no expiry', () => issueToken(provider, { exp: undefined })],
    ['has no subject', () => issueToken(provider, { sub: undefined })],
    ['has another audience', () => issueToken(provider, { aud: 'another.app' })],
    ['has another issuer', () => issueToken(otherProvider)],
    ['is not a JWT', () => 'token'],
  ])('is refused if it %s', async (_, createToken) => {
    const identityToken = await createToken();
    expect((await postSession(serverUrl, { provider, identityToken })).status).toBe(401);
  });

  it('gets 503, not 401, if the signing keys cannot be fetched', async () => {
    const request = { provider, identityToken: await issueToken(provider) };
    const keySet = () => Promise.reject(new TypeError('fetch failed'));

    await expect(
      verifyIdentityToken(request, { keySet, clientIds: ['app'] }),
    ).rejects.toMatchObject({
      statusCode: 503,
    });
  });
});

describe("Apple's nonce", () => {
  it.each([
    ['matches', computeSha256('abc'), 'abc', 200],
    ['differs', computeSha256('abc'), 'xyz', 401],
    ['is copied from the token', computeSha256('abc'), computeSha256('abc'), 401],
    ['is missing from the request', computeSha256('abc'), undefined, 401],
    ['is missing from the token', undefined, 'abc', 401],
  ])('is checked when it %s', async (_, nonceClaim, nonce, expectedStatus) => {
    const identityToken = await issueToken('apple', { nonce: nonceClaim });
    const response = await postSession(serverUrl, { provider: 'apple', identityToken, nonce });
    expect(response.status).toBe(expectedStatus);
  });
});

describe('POST /auth/session', () => {
  it('names the invalid field of a request', async () => {
    const response = await postSession(serverUrl, { provider: 'myspace', identityToken: 'token' });
    expect(await response.json()).toMatchObject({
      statusCode: 400,
      message: expect.stringMatching(/^provider: /),
    });
  });
});
