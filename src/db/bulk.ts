import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { type Executor, toStorableValue } from './database';

const BATCH_SIZE = 500;

/** Inserts `rows` in batches, each bound as one JSON parameter. Absent fields take their default. */
export async function insertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const names = sql.raw(columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', '));
  const extractions = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    const batch = rows.slice(offset, offset + BATCH_SIZE).map((row: Record<string, unknown>) =>
      columns.map(([key, column]) => {
        const value = row[key] === undefined ? column.default : row[key];
        return value === undefined || value === null
          ? null
          : toStorableValue(column.mapToDriverValue(value));
      }),
    );
    // OFFSET prevents subquery flattening, which would render `value` again for every column.
    await executor.run(
      sql`insert into ${table} (${names}) select ${extractions}
        from (select value from json_each(${JSON.stringify(batch)}) limit -1 offset 0)`,
    );
  }
}

/** Like drizzle's `inArray`, but binds one parameter, so `values` may have any length. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Reads a table in pages of ascending row IDs, since converting one large result blocks the
 * JavaScript thread. `onPage` is awaited after each non-empty page.
 */
export async function readAllPages<Row extends { rowId: number }>(
  readPage: (afterRowId: number) => Promise<Row[]>,
  onPage: () => Promise<void>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await readPage(rows.at(-1)?.rowId ?? -1);
    if (page.length === 0) return rows;
    rows.push(...page);
    await onPage();
  }
}
