import { userInfo } from 'node:os';
import pg from 'pg';

export type Database = pg.Pool;

const CONNECTION_TIMEOUT_MS = 5000;

/** Returns a connection pool, which connects on its first query. */
export function createDatabasePool(databaseUrl: string): Database {
  // For a URL without a user, pg reads only $USER, which containers and cron leave unset.
  if (!new pg.Client(databaseUrl).user) pg.defaults.user = userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event would end the process when PostgreSQL restarts. Nothing is lost:
  // the pool replaces the connection, and a query that was using it rejects.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

export async function runInTransaction<Result>(
  database: Database,
  runQueries: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and also works if the connection is what failed.
    client.release(true);
    throw error;
  }
}
