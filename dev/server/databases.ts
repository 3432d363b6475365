import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { readEnvironment } from '../../apps/server/src/config.ts';
import { createDatabasePool } from '../../apps/server/src/database/database.ts';
import { getErrorMessage } from '../../apps/server/src/errors.ts';

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

const SETUP_ADVICE =
  'Start PostgreSQL and allow your user to create databases (on Debian: sudo -u postgres createuser --createdb "$USER"), or set DATABASE_URL.';

/** Returns `DATABASE_URL`, or else connects as psql does: the local socket and your user name. */
function getDevelopmentDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST } = readEnvironment();
  if (DATABASE_URL) return DATABASE_URL;

  const parameters = new URLSearchParams({
    host: PGHOST ?? (existsSync(LINUX_SOCKET_DIRECTORY) ? LINUX_SOCKET_DIRECTORY : '/tmp'),
  });
  return `postgresql:///tactwell_dev?${parameters.toString()}`;
}

/** Returns the URL of the database `name` on the development server. */
function getDatabaseUrl(name: string): string {
  // `new URL` rejects PostgreSQL's form with a user name and no host.
  return getDevelopmentDatabaseUrl().replace(/(?<origin>\/\/[^/?]*)[^?]*/, `$<origin>/${name}`);
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const database = createDatabasePool(databaseUrl);
  await database.query(statement).finally(() => database.end());
}

/** Runs a statement about another database from the server's maintenance database. */
export function runAdminStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

function throwWithSetupAdvice(cause: unknown): never {
  throw new Error(`Cannot use PostgreSQL: ${getErrorMessage(cause)}. ${SETUP_ADVICE}`, { cause });
}

function createDatabase(name: string): Promise<void> {
  // The server's default encoding is SQL_ASCII where it was installed without a locale.
  const statement = `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING UTF8 TEMPLATE template0`;
  return runAdminStatement(statement).catch(throwWithSetupAdvice);
}

/** Returns the URL of the development database, which it creates if necessary. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  const url = getDevelopmentDatabaseUrl();
  try {
    await runStatement(url, 'SELECT');
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_ERROR_CODE;
    if (!isMissing) throwWithSetupAdvice(error);
    await createDatabase(new pg.Client(url).database ?? '');
  }
  return url;
}

export function closeConnections(name: string): Promise<void> {
  return runAdminStatement(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(name)} AND usename = current_user`,
  );
}

async function dropDatabase(name: string): Promise<void> {
  // WITH (FORCE) needs a superuser if autovacuum happens to be connected.
  await closeConnections(name);
  await runAdminStatement(`DROP DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database beside the development one, for a test or a benchmark. */
export async function createTemporaryDatabase() {
  const name = `tactwell_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
