import type { HealthResponse } from '@tactwell/core/api';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/database.ts';
import { DatabaseUnavailableError } from './HttpError.ts';

export function addHealthRoute(server: FastifyInstance, database: Database): void {
  server.get('/health', { config: { rateLimit: false } }, async (): Promise<HealthResponse> => {
    await database.query('SELECT').catch((error: unknown) => {
      throw new DatabaseUnavailableError(error);
    });
    return { status: 'ok' };
  });
}
