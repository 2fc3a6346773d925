import type { Pool, PoolClient } from 'pg';

/** Runs `task` in a transaction. A failure closes the connection, which rolls the transaction back. */
export async function runTransaction<Result>(
  pool: Pool,
  task: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await task(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
