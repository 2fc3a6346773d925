/**
 * Usage: npm run fixtures:backup
 * Writes a backup and a database of the current versions to test/fixtures/backup/.
 */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrations/migrateDatabase';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import { writeSetting } from '@/db/repositories/settingRepository';
import { SCHEMA_VERSION } from '@/domain/backup/backupSchema';
import { appSettings } from '@/domain/settings';
import { writeBackupFile } from '@/services/backup/backupFile';
import { readSnapshot } from '@/services/backup/readSnapshot';
import { createCheckpoint } from '@/services/cooperativeScheduling';
import { createFakeFiles } from '../fakes/files';
import { openNodeConnection } from '../node/sqlite';
import { buildCompleteLibrary } from '../sample/completeLibrary';

const OUTPUT_DIRECTORY = join(__dirname, '../../test/fixtures/backup');
const clock = { now: () => Date.UTC(2026, 5, 15, 12) };

async function createFixtures(): Promise<void> {
  process.env.TZ = 'UTC';
  const { records, background, media } = buildCompleteLibrary('fixture');
  const files = createFakeFiles();
  for (const [path, bytes] of Object.entries(media)) await files.writeBytes(path, bytes);
  const connection = openNodeConnection();
  const database = await createDatabase(connection);
  await connection.queryRows('PRAGMA page_size = 512', []);
  await migrateDatabase(database);
  await database.write(async (executor) => {
    await insertLibraryRecords(executor, records);
    await writeSetting(executor, appSettings.background, background);
  });

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const backupName = `backup-v${SCHEMA_VERSION}.json`;
  const checkpoint = createCheckpoint();
  await writeBackupFile(
    files,
    await readSnapshot({ clock, database }, checkpoint),
    backupName,
    checkpoint,
  );
  writeFileSync(join(OUTPUT_DIRECTORY, backupName), await files.readBytes(backupName));

  const [version] = (await connection.queryRows('PRAGMA user_version', [])).flat();
  const databasePath = join(OUTPUT_DIRECTORY, `database-v${version}.db`);
  rmSync(databasePath, { force: true });
  await connection.queryRows('VACUUM INTO ?', [databasePath]);
}

void createFixtures();
