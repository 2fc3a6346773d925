import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createPool } from './createPool';
import { runTransaction } from './runTransaction';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/**
 * Applies the pending `server/migrations/*.sql` files in name order, in one transaction, and
 * returns their names. An advisory lock serializes instances that start together.
 */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  const pool = createPool(databaseUrl, { maxConnections: 1 });
  try {
    return await runTransaction(pool, async (client) => {
      await client.query(`select pg_advisory_xact_lock(hashtext('schema_migrations'))`);
      await client.query(`create table if not exists schema_migrations (
        name text primary key, applied_at timestamptz not null default now())`);
      const { rows } = await client.query<{ name: string }>('select name from schema_migrations');
      const pendingNames = fileNames
        .filter((name) => !rows.some((row) => row.name === name))
        .sort();
      for (const name of pendingNames) {
        await client.query(await readFile(path.join(MIGRATIONS_DIRECTORY, name), 'utf8'));
        await client.query('insert into schema_migrations (name) values ($1)', [name]);
      }
      return pendingNames;
    });
  } finally {
    await pool.end();
  }
}
