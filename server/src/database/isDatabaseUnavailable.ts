import { DatabaseError } from 'pg';

/**
 * SQLSTATE classes and codes: connection exception, invalid authorization, insufficient resources,
 * operator intervention (shutdown, statement timeout), read-only standby, idle transaction
 * timeout, and lock timeout.
 */
const UNAVAILABLE_STATE_PATTERN = /^(08|28|53|57|25006|25P03|55P03)/;

/** `pg` gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout (expired|exceeded)|Client .* is not queryable)/;

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** Whether a query's `error`, or its cause, is an outage and not a fault in the query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && SOCKET_ERROR_CODES.has(String(error.code))) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error.cause)
  );
}
