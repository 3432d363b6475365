import { beforeEach, describe, expect, it } from 'vitest';
import { createTestBackend } from './support/testServer.ts';

const { database, startServer } = await createTestBackend();
const directUrl = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
const proxiedUrl = await startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });

function sendRequest(serverUrl, forwardedFor) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return fetch(`${serverUrl}/recognize`, { method: 'POST', headers });
}

async function isLimited(serverUrl, forwardedFor) {
  return (await sendRequest(serverUrl, forwardedFor)).status === 429;
}

beforeEach(async () => {
  await database.query('DELETE FROM rate_limits');
});

describe('the rate limit', () => {
  it('refuses the first request past the limit', async () => {
    expect([await isLimited(directUrl), await isLimited(directUrl)]).toEqual([false, true]);
  });

  it('says when to retry', async () => {
    await sendRequest(directUrl);
    const { headers } = await sendRequest(directUrl);
    expect(Number(headers.get('retry-after'))).toBeCloseTo(60, -1);
  });

  it('resets when the window ends', async () => {
    await sendRequest(directUrl);
    await database.query("UPDATE rate_limits SET expires_at = expires_at - interval '1 minute'");
    expect(await isLimited(directUrl)).toBe(false);
  });

  it('is shared by the servers of one database', async () => {
    await sendRequest(directUrl);
    expect(await isLimited(proxiedUrl)).toBe(true);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    await sendRequest(proxiedUrl, '203.0.113.1');
    expect(await isLimited(proxiedUrl, '203.0.113.2')).toBe(false);
  });

  it("ignores an address that a client puts before the proxy's entry", async () => {
    await sendRequest(proxiedUrl, '203.0.113.1');
    expect(await isLimited(proxiedUrl, '203.0.113.2, 203.0.113.1')).toBe(true);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await sendRequest(directUrl, '203.0.113.1');
    expect(await isLimited(directUrl, '203.0.113.2')).toBe(true);
  });

  it('does not apply to GET /health', async () => {
    await sendRequest(directUrl);
    expect(await (await fetch(`${directUrl}/health`)).json()).toEqual({ status: 'ok' });
  });
});
