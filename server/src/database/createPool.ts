import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const READ_TIMEOUT_MARGIN_MS = 2_000;

interface PoolOptions {
  maxConnections?: number;
  /** 0 disables the limit, for migrations and imports. */
  statementTimeoutMs?: number;
}

export function createPool(
  databaseUrl: string,
  { maxConnections = 10, statementTimeoutMs = 0 }: PoolOptions = {},
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'hushleaf',
    max: maxConnections,
    connectionTimeoutMillis: Math.max(CONNECTION_TIMEOUT_MS, statementTimeoutMs),
    keepAlive: true,
    ...(statementTimeoutMs > 0 && {
      statement_timeout: statementTimeoutMs,
      // Releases the locks of an instance that stops responding inside a transaction.
      idle_in_transaction_session_timeout: statementTimeoutMs,
      // Covers a connection that drops packets, on which the server's own timeout never arrives.
      query_timeout: statementTimeoutMs + READ_TIMEOUT_MARGIN_MS,
    }),
  });
  // An `error` event without a listener ends the process. The pool discards the failed
  // connection, and any query on it rejects with the same error.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}
