import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DATE_ORDERS } from '@/domain/import/csv/csvDates';
import { getErrorMessage } from '@/i18n/format';
import { initializeI18n } from '@/i18n/setup';
import { inspectImport } from './importInspection';

const DATE_ORDER_USAGE = `--date-order ${DATE_ORDERS.join('|')}`;
const USAGE = `Usage: npm run --silent import:inspect -- FILE [${DATE_ORDER_USAGE}] [--library BOOKS_JSON]`;

const textsSchema = z.array(z.object({ text: z.string() })).default([]);
const librarySchema = z.array(
  z.object({
    title: z.string().min(1),
    authors: z.array(z.string()).default([]),
    isbn13: z.string().length(13).nullable().default(null),
    quotes: textsSchema,
    notes: textsSchema,
  }),
);

/** `argument` is a JSON array or the path of a file that holds one. */
function readLibrary(argument: string) {
  const json = argument.trimStart().startsWith('[') ? argument : readFileSync(argument, 'utf8');
  const result = librarySchema.safeParse(JSON.parse(json));
  if (!result.success) throw new Error(`Invalid --library:\n${z.prettifyError(result.error)}`);
  return result.data;
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' }, library: { type: 'string', default: '[]' } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1)
    throw new Error(`Expected 1 FILE, got ${positionals.length}`);
  const dateOrder = DATE_ORDERS.find((order) => order === values['date-order']);
  if (dateOrder !== values['date-order'])
    throw new Error(`Invalid --date-order "${values['date-order']}"`);

  initializeI18n('en-GB');
  const result = await inspectImport(readFileSync(filePath), {
    dateOrder,
    fileName: basename(filePath),
    library: readLibrary(values.library),
    onError: (error) => console.error(getErrorMessage(error)),
    onWarning: (row) =>
      console.error(`Warning in row ${row.rowNumber}: ${row.warnings.join(', ')}`),
  });
  console.log(JSON.stringify(result, null, 2));
  if ('prompt' in result)
    console.error(`The order of day and month is ambiguous; pass ${DATE_ORDER_USAGE}`);
  if (!('summary' in result)) process.exitCode = 1;
}

runCommand().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
