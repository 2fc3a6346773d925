import type { PoolClient } from 'pg';
import type { ProgressListener } from './buildCatalog';
import { copyRows, type CopyRow } from './copyRows';
import { parseDumpRow, type StagingTable } from './parseDumpRow';
import { readDumpLines } from './readDumpLines';

/** Input characters per COPY batch. Parsed values can keep their source line in memory. */
const BATCH_LENGTH = 1024 * 1024;

export interface DumpFileReport {
  filePath: string;
  /** Accepted rows by kind. */
  rowCounts: Record<string, number>;
  /** Skipped rows by reason. */
  badRows: Record<string, { rowCount: number; firstLineNumber: number }>;
}

export async function createStagingTables(client: PoolClient): Promise<void> {
  await client.query(`
    create temporary table records (
      key text collate "C", revision integer, is_work boolean, work_key text collate "C", title text,
      author_keys text[] collate "C", by_statement text, year integer, cover_id integer,
      page_count integer, isbn13s text[]);
    create temporary table authors (key text collate "C", revision integer, name text);
    create temporary table redirects (key text collate "C", revision integer, target text collate "C");
    create temporary table events (work_key text collate "C")`);
}

/** Copies one dump file into the staging tables. Throws if it is truncated or is not a dump. */
export async function stageDumpFile(
  client: PoolClient,
  filePath: string,
  onProgress: ProgressListener,
): Promise<DumpFileReport> {
  const report: DumpFileReport = { filePath, rowCounts: {}, badRows: {} };
  const batches: Record<StagingTable, CopyRow[]> = {
    records: [],
    authors: [],
    redirects: [],
    events: [],
  };
  let batchLength = 0;
  let lineNumber = 0;
  for await (const { lines, isTerminated, progress } of readDumpLines(filePath)) {
    for (const rawLine of lines) {
      lineNumber++;
      batchLength += rawLine.length;
      // trim() also removes a byte order mark and a carriage return.
      const line = rawLine.trim();
      if (!line) continue;
      const row = parseDumpRow(line);
      if (row.kind !== 'bad') {
        report.rowCounts[row.kind] = (report.rowCounts[row.kind] ?? 0) + 1;
        if (row.kind !== 'ignored') batches[row.table].push(row.values);
      } else if (isTerminated || Object.keys(report.rowCounts).length === 0) {
        (report.badRows[row.reason] ??= { rowCount: 0, firstLineNumber: lineNumber }).rowCount++;
      } else {
        throw new Error(`unexpected end of file in line ${lineNumber}`);
      }
    }
    if (batchLength < BATCH_LENGTH && isTerminated) continue;
    for (const [table, rows] of Object.entries(batches)) {
      await copyRows(client, `pg_temp.${table}`, rows.splice(0));
    }
    batchLength = 0;
    onProgress(`Reading ${filePath}`, `${Math.floor(progress * 100)}%`);
  }
  if (Object.keys(report.rowCounts).length === 0) {
    throw new Error('no line is a row of an Open Library dump');
  }
  return report;
}
