import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database.ts';
import { DatabaseUnavailableError } from './HttpError.ts';

const WINDOW_MS = 60_000;

/** Returns the client's request count in its current window, and the milliseconds left of it. */
async function countRequest(database: Database, clientAddress: string) {
  const { rows } = await database.query<{ current: number; ttl: number }>(
    `INSERT INTO rate_limits AS stored (client_address, request_count, expires_at)
     VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (client_address) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
       expires_at =
         CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING request_count AS current, 1000 * date_part('epoch', expires_at - now()) AS ttl`,
    [clientAddress, WINDOW_MS],
  );
  return rows[0];
}

/** Limits each client address. The counts are in PostgreSQL, so all servers share one limit. */
export async function addRateLimit(
  server: FastifyInstance,
  database: Database,
  requestsPerMinute: number,
): Promise<void> {
  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (clientAddress, callback) => {
      countRequest(database, clientAddress).then(
        (result) => callback(null, result),
        (error: unknown) => callback(new DatabaseUnavailableError(error)),
      );
    };

    child = () => this;
  }
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: WINDOW_MS,
    store: DatabaseStore,
  });

  const cleanupTimer = setInterval(() => {
    database
      .query('DELETE FROM rate_limits WHERE expires_at < now()')
      .catch((error: unknown) => server.log.warn(error, 'Failed to delete expired rate limits'));
  }, WINDOW_MS);
  server.addHook('onClose', () => clearInterval(cleanupTimer));
}
