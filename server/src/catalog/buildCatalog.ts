import { setTimeout } from 'node:timers/promises';
import { DatabaseError, type Pool, type PoolClient } from 'pg';
import type { CatalogWork } from './catalogWork';
import { copyRows } from './copyRows';
import { createWorkRows } from './createWorkRows';

const LOCK_NOT_AVAILABLE = '55P03';
const SWAP_RETRY_DELAY_MS = 2_000;

/**
 * Yields batches of works in descending order of popularity. It may use `client`, and keep
 * temporary tables on it, between batches.
 */
type WorkSource = (client: PoolClient) => Iterable<CatalogWork[]> | AsyncIterable<CatalogWork[]>;

/** Receives the current step and, for a step that counts rows, its progress as text. */
export type ProgressListener = (step: string, detail?: string) => void;

export interface CatalogSize {
  workCount: number;
  isbnCount: number;
}

async function createTables(client: PoolClient): Promise<void> {
  await client.query('drop schema if exists catalog_next cascade; create schema catalog_next');
  const { rows } = await client.query<{ name: string }>(
    `select quote_ident(tablename) as name from pg_tables where schemaname = 'catalog'`,
  );
  for (const { name } of rows) {
    await client.query(`create table catalog_next.${name} (like catalog.${name})`);
  }
}

async function writeWorks(client: PoolClient, readWorks: WorkSource, onProgress: ProgressListener) {
  const size: CatalogSize = { workCount: 0, isbnCount: 0 };
  let entryCount = 0;
  for await (const works of readWorks(client)) {
    const workRows = works.map((work) => {
      const rows = createWorkRows(work, ++size.workCount, entryCount + 1);
      entryCount += rows.entries.length;
      size.isbnCount += rows.editions.length;
      return rows;
    });
    for (const table of ['entries', 'editions'] as const) {
      await copyRows(
        client,
        `catalog_next.${table}`,
        workRows.flatMap((rows) => rows[table]),
      );
    }
    onProgress('Writing works', size.workCount.toLocaleString('en'));
  }
  return size;
}

async function createIndexes(client: PoolClient, onProgress: ProgressListener): Promise<void> {
  onProgress('Counting words');
  // Unlike ts_stat(), an aggregate spills to disk. Whole-title and whole-name tokens are left out.
  await client.query(`
    insert into catalog_next.words
    select word, count(*)
    from (select unnest(tsvector_to_array(search_vector)) collate "C" as word from catalog_next.entries) tokens
    where not (word ^@ '=' or word ^@ '@') group by word order by count(*) desc;
    insert into catalog_next.prefixes
    select left(word, size), sum(entry_count)
    from catalog_next.words, generate_series(1, least(3, length(word))) size group by 1`);
  const { rows } = await client.query<{ indexdef: string }>(
    `select indexdef from pg_indexes where schemaname = 'catalog'`,
  );
  for (const [index, { indexdef }] of rows.entries()) {
    onProgress('Building indexes', `${index + 1} of ${rows.length}`);
    await client.query(indexdef.replace(' ON catalog.', ' ON catalog_next.'));
  }
  await client.query(
    'vacuum analyze catalog_next.entries (id, work_rank), catalog_next.editions, catalog_next.words, catalog_next.prefixes',
  );
}

/**
 * Every catalogue query that reads several tables locks `entries` first, so the swap neither
 * deadlocks nor mixes catalogues. Searches queue behind a waiting lock request; the timeout bounds
 * their delay while another session, such as a backup, holds the table.
 */
async function swapSchemas(client: PoolClient, onProgress: ProgressListener): Promise<void> {
  for (;;) {
    try {
      // The statements of one simple query run in one transaction.
      await client.query(`
        set local lock_timeout = '500ms';
        lock table catalog.entries;
        drop schema catalog cascade;
        alter schema catalog_next rename to catalog`);
      return;
    } catch (error) {
      if (!(error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE)) throw error;
      onProgress('Waiting for another session to release the current catalogue');
      await setTimeout(SWAP_RETRY_DELAY_MS);
    }
  }
}

/**
 * Builds a catalogue beside the current one and swaps it in atomically. Any failure leaves the
 * current catalogue unchanged. A large build needs a `pool` without a statement timeout.
 */
export async function buildCatalog(
  pool: Pool,
  readWorks: WorkSource,
  onProgress: ProgressListener = () => {},
): Promise<CatalogSize> {
  const client = await pool.connect();
  try {
    onProgress('Acquiring the import lock');
    await client.query(`select pg_advisory_lock(hashtext('catalog_next'))`);
    await client.query(`set work_mem = '64MB'; set maintenance_work_mem = '256MB'; set jit = off`);
    await createTables(client);
    const size = await writeWorks(client, readWorks, onProgress);
    if (size.workCount === 0) throw new Error('The input contains no works or editions');
    await createIndexes(client, onProgress);
    await swapSchemas(client, onProgress);
    return size;
  } finally {
    // Closing the connection releases the lock, the settings and the temporary tables.
    client.release(true);
  }
}
