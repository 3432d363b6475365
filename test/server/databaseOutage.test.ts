import { loadDemoCatalog } from '@dev/server/demoCatalog.ts';
import { closeConnections, runAdminStatement } from '@dev/server/databases.ts';
import { afterEach, describe, expect, it } from 'vitest';
import { createTuneWav, postRecording } from './support/recordings.ts';
import { createTestBackend } from './support/testServer.ts';

const { database, startServer } = await createTestBackend();
await loadDemoCatalog(database);
const serverUrl = await startServer();
const [{ name }] = (await database.query('SELECT current_database() AS name')).rows;
const recording = createTuneWav(1);

async function stopDatabase() {
  await runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await closeConnections(name);
}

function startDatabase() {
  return runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}

afterEach(startDatabase);

describe('a database outage', () => {
  it('fails the health check', async () => {
    await stopDatabase();
    expect((await fetch(`${serverUrl}/health`)).status).toBe(503);
  });

  it('is reported without its details', async () => {
    await stopDatabase();
    expect(await (await postRecording(serverUrl, recording)).json()).toEqual({
      statusCode: 503,
      error: 'Service Unavailable',
      message: 'The database is unavailable',
    });
  });

  it('does not affect recognition once it is over', async () => {
    await postRecording(serverUrl, recording);
    await stopDatabase();
    await startDatabase();

    expect(await (await postRecording(serverUrl, recording)).json()).toMatchObject({
      matched: true,
    });
  });
});
