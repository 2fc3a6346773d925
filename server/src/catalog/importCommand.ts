import path from 'node:path';
import { parseArgs } from 'node:util';
import { applyMigrations } from '../database/applyMigrations';
import { createPool } from '../database/createPool';
import { loadEnvironmentFile } from '../loadEnvironmentFile';
import type { ProgressListener } from './buildCatalog';
import { importDumpFiles } from './importDumpFiles';
import type { DumpFileReport } from './stageDumpFile';

const USAGE = 'Usage: npm run catalog:import -- FILE...';
const PROGRESS_INTERVAL_MS = 5_000;

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

function createProgressPrinter(): ProgressListener {
  let lastStep = '';
  let lastPrintedAt = 0;
  return (step, detail) => {
    const now = performance.now();
    if (step === lastStep && now - lastPrintedAt < PROGRESS_INTERVAL_MS) return;
    [lastStep, lastPrintedAt] = [step, now];
    console.error(`[${Math.round(now / 1000)} s] ${step}${detail ? `: ${detail}` : ''}`);
  };
}

function printFileReport({ filePath, rowCounts, badRows }: DumpFileReport): void {
  console.log(filePath);
  for (const [kind, count] of Object.entries(rowCounts))
    console.log(`  ${kind}: ${formatCount(count)}`);
  const badRowCount = Object.values(badRows).reduce((sum, { rowCount }) => sum + rowCount, 0);
  console.log(`  bad rows: ${formatCount(badRowCount)}`);
  for (const [reason, { rowCount, firstLineNumber }] of Object.entries(badRows)) {
    console.log(`    ${reason}: ${formatCount(rowCount)} (first at line ${firstLineNumber})`);
  }
}

async function runImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new Error(`no FILE given. ${USAGE}`);
  loadEnvironmentFile();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('set DATABASE_URL in the environment or in .env');
  // npm runs scripts in the package root and passes the caller's directory in INIT_CWD.
  const filePaths = positionals.map((file) => path.resolve(process.env.INIT_CWD ?? '', file));

  await applyMigrations(databaseUrl);
  const pool = createPool(databaseUrl, { maxConnections: 1 });
  try {
    const { files, workCount, isbnCount } = await importDumpFiles(
      pool,
      filePaths,
      createProgressPrinter(),
    );
    files.forEach(printFileReport);
    console.log(
      `The catalogue now has ${formatCount(workCount)} works and ${formatCount(isbnCount)} ISBNs.`,
    );
  } finally {
    await pool.end();
  }
}

runImport().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(`Import failed: ${error.message || error.code}\nThe catalogue is unchanged.`);
  process.exitCode = 1;
});
