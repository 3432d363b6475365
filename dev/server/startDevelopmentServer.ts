import cors from '@fastify/cors';
import { sessionRequestSchema } from '@tactwell/core/api';
import type { FastifyInstance } from 'fastify';
import { parseConfig, readEnvironment } from '../../apps/server/src/config.ts';
import { createServer } from '../../apps/server/src/createServer.ts';
import { openDatabase } from '../../apps/server/src/database/openDatabase.ts';
import { API_PORT, LOOPBACK_HOST, PREVIEW_PORT } from './addresses.ts';
import { loadDemoCatalog } from './demoCatalog.ts';
import { createIdentityIssuer } from './identityIssuer.ts';

const tokenRequestSchema = sessionRequestSchema.pick({ provider: true });

/**
 * Starts the real API on `API_PORT` with the demo catalog. In place of Apple and Google,
 * `POST /dev/identity-token` answers `{ provider }` with `{ identityToken }`.
 */
export async function startDevelopmentServer(databaseUrl: string): Promise<FastifyInstance> {
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...readEnvironment(),
    DATABASE_URL: databaseUrl,
  });
  const database = await openDatabase(databaseUrl);
  await loadDemoCatalog(database);

  const { trust, issueToken } = await createIdentityIssuer();
  const server = await createServer(config, database, {
    providers: { apple: trust, google: trust },
  });
  await server.register(cors, {
    origin: [LOOPBACK_HOST, 'localhost'].map((host) => `http://${host}:${PREVIEW_PORT}`),
    methods: ['GET', 'POST', 'DELETE'],
  });
  server.post('/dev/identity-token', async (request) => ({
    identityToken: await issueToken(tokenRequestSchema.parse(request.body).provider),
  }));

  await server.listen({ host: LOOPBACK_HOST, port: API_PORT });
  return server;
}
