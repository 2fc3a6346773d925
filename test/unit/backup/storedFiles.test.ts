import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '@/db/database';
import { launchRecoveryServices, launchServices } from '@/services/launchServices';
import { openNodeConnection } from '../../../dev/node/sqlite';
import { buildCompleteLibrary } from '../../../dev/sample/completeLibrary';
import { createBackupTestApp } from './backupTestApp';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/backup');

function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'hushleaf-backup-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

test('recovery restores into a new file and keeps the damaged one and its media', async () => {
  const directory = createTemporaryDirectory();
  const damagedContent = 'not a database'.repeat(100);
  writeFileSync(join(directory, 'hushleaf.db'), damagedContent);
  const backupText = await (await createBackupTestApp(buildCompleteLibrary('new'))).exportText();
  const app = await createBackupTestApp(buildCompleteLibrary('old'));
  await app.backup.setBackupEnabled(false);
  const device = {
    ...app.device,
    openDatabase: (fileName) => createDatabase(openNodeConnection(join(directory, fileName))),
  };
  const { services, adoptDatabase } = await launchRecoveryServices(device);
  const uri = URL.createObjectURL(new Blob([backupText]));
  await services.backup.applyRestore(await services.backup.prepareRestore({ kind: 'file', uri }));
  await expect(launchServices(device)).rejects.toThrow('not a database');

  await adoptDatabase();
  const { backup } = await launchServices(device);
  await backup.removeUnusedFiles();
  await backup.removeUnusedFiles();
  expect(await backup.countRecords()).toMatchObject({ books: 2 });
  expect(await backup.getCloudStatus()).toMatchObject({ isEnabled: false });
  expect(readFileSync(join(directory, 'hushleaf.db'), 'utf8')).toBe(damagedContent);
  expect(await device.files.listFiles('media')).toContain('media/old-voice.m4a');
});

describe('files of released versions', () => {
  const listFixtures = (prefix) =>
    readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith(prefix));
  const readFixture = (name) => readFileSync(join(FIXTURE_DIRECTORY, name), 'utf8');
  function parseContent(text) {
    const { schemaVersion, createdAt, checksum, ...content } = JSON.parse(text);
    return content;
  }

  test.each(listFixtures('backup'))('%s is restored', async (name) => {
    const app = await createBackupTestApp();
    await app.restoreText(readFixture(name));
    expect(JSON.parse(await app.exportText())).toMatchObject(parseContent(readFixture(name)));
  });

  test.each(listFixtures('database'))('%s migrates to the current schema', async (name) => {
    const path = join(createTemporaryDirectory(), name);
    copyFileSync(join(FIXTURE_DIRECTORY, name), path);
    const app = await createBackupTestApp(undefined, { connection: openNodeConnection(path) });
    const schemaQuery = `select object.name, column.name from sqlite_schema object
      left join pragma_table_xinfo(object.name) column order by 1, 2`;
    expect(await app.runSql(schemaQuery)).toEqual(
      await (await createBackupTestApp()).runSql(schemaQuery),
    );
    expect(JSON.parse(await app.exportText())).toMatchObject({
      ...parseContent(readFixture('backup-v1.json')),
      media: [],
    });
  });
});
