import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

/** Linux packages allow password-free (peer) authentication only on this socket. */
const SOCKET_DIRECTORY = '/var/run/postgresql';
const MISSING_DATABASE_STATE = '3D000';

/** Returns `DATABASE_URL`, or the `hushleaf_dev` database on the local server as the current user. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const query = existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIRECTORY}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/hushleaf_dev${query}`;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === MISSING_DATABASE_STATE)) throw error;
    const identifier = escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${identifier} encoding 'UTF8' template template0`,
    );
  }
}

/** Creates an empty, uniquely named database on the server of `getDevDatabaseUrl()`. */
export async function createTemporaryDatabase() {
  const databaseName = `hushleaf_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const drop = () =>
    runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `drop database ${databaseName} with (force)`,
    );
  return { databaseUrl, drop };
}
