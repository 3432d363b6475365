import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { getErrorMessage } from '../errors.ts';
import { createDatabasePool, type Database } from './database.ts';

/** Connects to the database and applies its pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = createDatabasePool(databaseUrl);
  const client = await database.connect().catch((cause: unknown) => {
    throw new Error(`Cannot connect to PostgreSQL: ${getErrorMessage(cause)}`, { cause });
  });
  try {
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      // Several servers may start at once.
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release(true);
  }
  return database;
}
