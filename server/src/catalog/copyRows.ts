import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as createCopyStream } from 'pg-copy-streams';

export type CopyRow = Record<string, string | number | boolean | null>;

function formatField(value: CopyRow[string]): string {
  if (value === null) return '\\N';
  if (typeof value !== 'string') return String(value);
  // COPY's text format and JSON use the same escapes for these four characters.
  return value.replace(/[\\\t\n\r]/g, (character) => JSON.stringify(character).slice(1, -1));
}

/** Appends `rows` to `table` with COPY. All rows have the same column names in the same order. */
export async function copyRows(client: PoolClient, table: string, rows: CopyRow[]): Promise<void> {
  if (!rows[0]) return;
  const text = rows.map((row) => `${Object.values(row).map(formatField).join('\t')}\n`).join('');
  const statement = `copy ${table} (${Object.keys(rows[0]).join(', ')}) from stdin`;
  await pipeline([text], client.query(createCopyStream(statement)));
}
