import { sql } from 'drizzle-orm';
import { AppError } from '@/domain/appError';
import type { Database } from '../database';
import { bookStatements } from './v1/books';
import { noteStatements } from './v1/notes';
import { progressStatements } from './v1/progress';
import { readStatements } from './v1/reads';
import { revisionStatements } from './v1/revision';
import { sessionStatements } from './v1/sessions';
import { settingStatements } from './v1/settings';
import { statsStatements } from './v1/stats';

/** Element N holds the statements that lead to `user_version` N + 1. Never edit a released one. */
const MIGRATIONS: string[][] = [
  [
    ...bookStatements,
    ...readStatements,
    ...sessionStatements,
    ...progressStatements,
    ...noteStatements,
    ...settingStatements,
    ...statsStatements,
    ...revisionStatements,
  ],
];

/** Applies every pending migration in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.write(async (executor) => {
    const [row] = await executor.values<[number]>(sql`PRAGMA user_version`);
    const version = row?.[0] ?? 0;
    if (version > MIGRATIONS.length) throw new AppError('databaseTooNew', { version });
    if (version === MIGRATIONS.length) return;
    for (const statement of MIGRATIONS.slice(version).flat())
      await executor.run(sql.raw(statement));
    await executor.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
  });
}
