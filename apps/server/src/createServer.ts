import Fastify, { type FastifyInstance } from 'fastify';
import { addAccountRoutes, type IdentityServices } from './accounts/accountRoutes.ts';
import type { Config } from './config.ts';
import type { Database } from './database/database.ts';
import { handleError } from './http/handleError.ts';
import { addHealthRoute } from './http/healthRoute.ts';
import { HttpError } from './http/HttpError.ts';
import { addRateLimit } from './http/rateLimit.ts';
import { addRecognitionRoutes } from './recognition/recognitionRoutes.ts';

const MAX_JSON_BODY_BYTES = 16_384;
const REQUEST_TIMEOUT_MS = 30_000;

/** Returns the API, not yet listening. Closing it also closes `database`. */
export async function createServer(
  config: Config,
  database: Database,
  identityServices: IdentityServices,
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
    logger: {
      level: config.LOG_LEVEL,
      // The route is logged instead of the URL, in which a client might put a token.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  server.addHook('onClose', () => database.end());
  // Otherwise a client that sends a JSON content type with every request gets 400 for no body.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'The route does not exist');
  });

  await addRateLimit(server, database, config.RATE_LIMIT_PER_MINUTE);
  await addRecognitionRoutes(server, config);
  addAccountRoutes(server, database, identityServices);
  addHealthRoute(server, database);
  return server;
}
