import { createTemporaryDatabase } from '@dev/server/databases.ts';
import { createIdentityIssuer } from '@dev/server/identityIssuer.ts';
import { afterAll } from 'vitest';
import { parseConfig } from '../../../apps/server/src/config.ts';
import { createServer } from '../../../apps/server/src/createServer.ts';
import { openDatabase } from '../../../apps/server/src/database/openDatabase.ts';

/** Creates a database for one test file. It and every server started on it end with the file. */
export async function createTestBackend() {
  const { url: databaseUrl, drop } = await createTemporaryDatabase();
  const database = await openDatabase(databaseUrl);
  const { trust, issueToken } = await createIdentityIssuer();
  const servers = [];

  afterAll(async () => {
    await Promise.all([database.end(), ...servers.map((server) => server.close())]);
    await drop();
  });

  /** Returns the server's URL. */
  async function startServer(variables = {}, appleTokenClient = undefined) {
    const defaults = { DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent', WORKER_COUNT: '1' };
    const config = parseConfig({ ...defaults, RATE_LIMIT_PER_MINUTE: '1000', ...variables });
    const server = await createServer(config, await openDatabase(databaseUrl), {
      providers: { apple: trust, google: trust },
      appleTokenClient,
    });
    servers.push(server);
    return server.listen({ host: '127.0.0.1', port: 0 });
  }

  async function selectRows(table) {
    return (await database.query(`SELECT * FROM ${table}`)).rows;
  }

  return { database, databaseUrl, issueToken, selectRows, startServer };
}

export function postSession(serverUrl, body) {
  return fetch(`${serverUrl}/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export function sendDelete(url, sessionToken) {
  const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' };
  return fetch(url, { method: 'DELETE', headers });
}
