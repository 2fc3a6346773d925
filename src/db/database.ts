import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createSerialQueue } from '@/domain/serialQueue';

const PRAGMAS = [
  // A large commit costs one file write per page. Only a new file, before WAL mode, accepts this.
  'page_size = 16384',
  'journal_mode = WAL',
  'cache_size = -32000',
  'temp_store = MEMORY',
  'foreign_keys = ON',
];

// Not the `u` flag: Babel's rewrite of it also matches the character before a lone low surrogate.
const NUL_OR_SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  queryRows(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

/** What repositories run statements on. It is valid only inside the task that received it. */
export type Executor = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

type Task<Result> = (executor: Executor) => PromiseLike<Result>;
type ChangeListener = (scope: string | undefined) => void;

/** Reads and transactions share one serial queue, so a task must not await `read` or `write`. */
export interface Database {
  read<Result>(task: Task<Result>): Promise<Result>;
  /**
   * Runs `task` in a transaction. `scope` declares that only queries of that cache scope are
   * affected; without it, every query is refreshed.
   */
  write<Result>(task: Task<Result>, scope?: string): Promise<Result>;
  /** Calls `listener` after each committed transaction that ran a statement other than SELECT. */
  subscribe(listener: ChangeListener): () => void;
}

/**
 * Replaces NUL and lone surrogates in a string with U+FFFD. Drivers truncate text at a NUL, and
 * SQLite's JSON functions store a lone surrogate as invalid UTF-8.
 */
export function toStorableValue<Value>(value: Value): Value | string {
  return typeof value === 'string'
    ? value.replace(NUL_OR_SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'))
    : value;
}

export async function createDatabase(connection: SqlConnection): Promise<Database> {
  const enqueue = createSerialQueue();
  const listeners = new Set<ChangeListener>();
  let hasWritten = false;

  const executor = drizzle(
    async (sql, params, method) => {
      hasWritten ||= !/^\s*select\b/i.test(sql);
      const rows = await connection.queryRows(sql, params.map(toStorableValue));
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The proxy driver honours `casing` only in its third argument; the second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );

  async function runTransaction<Result>(task: Task<Result>): Promise<Result> {
    try {
      await connection.queryRows('BEGIN IMMEDIATE', []);
      const result = await task(executor);
      await connection.queryRows('COMMIT', []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on errors such as SQLITE_FULL, and ROLLBACK then fails.
      await connection.queryRows('ROLLBACK', []).catch(() => undefined);
      throw error;
    }
  }

  for (const pragma of PRAGMAS) await connection.queryRows(`PRAGMA ${pragma}`, []);
  return {
    read: (task) => enqueue(async () => task(executor)),
    write: (task, scope) =>
      enqueue(async () => {
        hasWritten = false;
        const result = await runTransaction(task);
        if (hasWritten) listeners.forEach((listener) => listener(scope));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
