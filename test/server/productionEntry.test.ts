import { createIdentityIssuer, DEVELOPMENT_CLIENT_ID } from '@dev/server/identityIssuer.ts';
import { afterAll, describe, expect, it } from 'vitest';
import { startProductionServer } from './support/processes.ts';
import { createTestBackend, postSession, sendDelete } from './support/testServer.ts';

const { databaseUrl, issueToken: issueDevelopmentToken } = await createTestBackend();
const { publicKeys, issueToken: issueProviderToken } = await createIdentityIssuer();
const variables = {
  DATABASE_URL: databaseUrl,
  WORKER_COUNT: '1',
  // With the development audience accepted, only the signature can refuse a development login.
  APPLE_CLIENT_ID: DEVELOPMENT_CLIENT_ID,
  GOOGLE_CLIENT_IDS: `another.client, ${DEVELOPMENT_CLIENT_ID}`,
  NODE_OPTIONS: `--import ${new URL('support/stubProviderKeys.js', import.meta.url)}`,
  PROVIDER_KEYS_JSON: JSON.stringify(publicKeys),
};
const server = await startProductionServer(variables);

afterAll(server.stop);

describe('the production server', () => {
  it.each(['apple', 'google'])(
    "accepts a token signed with %s's published key",
    async (provider) => {
      const identityToken = await issueProviderToken(provider);
      expect((await postSession(server.url, { provider, identityToken })).status).toBe(200);
    },
  );

  it.each(['apple', 'google'])('refuses a development login for %s', async (provider) => {
    const identityToken = await issueDevelopmentToken(provider);
    expect((await postSession(server.url, { provider, identityToken })).status).toBe(401);
  });

  it('issues no development token', async () => {
    expect((await fetch(`${server.url}/dev/identity-token`, { method: 'POST' })).status).toBe(404);
  });

  it('logs no token', async () => {
    const { url, stop } = await startProductionServer(variables);
    const identityToken = await issueProviderToken('google');
    const response = await postSession(url, { provider: 'google', identityToken });
    const { sessionToken } = await response.json();
    await postSession(url, { provider: 'apple', identityToken });
    await fetch(`${url}/unknown?token=${sessionToken}`);
    await sendDelete(`${url}/account`, sessionToken);

    const { all: log } = await stop();
    expect(log).toContain('/account');
    expect(log).not.toContain(identityToken);
    expect(log).not.toContain(sessionToken);
  });

  it('exits with the name of a missing setting', async () => {
    await expect(startProductionServer({ DATABASE_URL: '' })).rejects.toMatchObject({
      exitCode: 1,
      stderr: 'DATABASE_URL: must be set, in the environment or in .env',
    });
  });
});
