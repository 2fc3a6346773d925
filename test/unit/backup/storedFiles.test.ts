import { copyFileSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createDatabase } from '@/db/database';
import { HOUR_MS } from '@/domain/localDate';
import { launchRecoveryServices, launchServices } from '@/services/launchServices';
import { openNodeConnection } from '../../../dev/node/sqlite';
import { buildCompleteLibrary } from '../../../dev/sample/completeLibrary';
import { createClippingsText, createGoodreadsCsv } from '../../support/importFiles';
import { createTemporaryDirectory } from '../../support/temporaryDirectory';
import { createBackupTestApp } from './backupTestApp';
import { interruptEachWrite } from './faultInjection';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/backup');

const rootDirectory = createTemporaryDirectory();
const createTestDirectory = () => mkdtempSync(join(rootDirectory, 'phone-'));

test('recovery restores into a new file and keeps the damaged one and its media', async () => {
  const directory = createTestDirectory();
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
  // iOS moves the documents to a new phone without the flag storage.
  const { flagStorage } = (await createBackupTestApp()).device;
  const { backup } = await launchServices({ ...device, flagStorage });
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
    const path = join(createTestDirectory(), name);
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

test('a backup reproduces a library imported from files with extreme values', async () => {
  const source = await createBackupTestApp();
  const { imports } = source.services;
  for (const text of [
    createGoodreadsCsv([
      { Title: '📚'.repeat(2_001), 'Date Added': '1000/01/01', 'Date Read': '1000/01/01' },
      { 'Read Count': '40', 'My Review': 'a&#0;b&#xd83d;c', 'Date Added': '9998/12/31' },
      { Title: 'Long', 'Number of Pages': '9007199254740993', 'Year Published': '-800' },
      { Title: 'Again', 'Exclusive Shelf': 'currently-reading', 'Read Count': '2' },
      { Title: 'Abandoned', 'Exclusive Shelf': 'did-not-finish', 'My Rating': '2' },
    ]),
    createClippingsText([
      { position: 'page 0', text: 'First' },
      { position: 'page 999999999', time: 'March 4, 9998 9:05:07 PM', text: 'Last' },
    ]),
  ]) {
    const uri = URL.createObjectURL(new Blob([text]));
    const file = await imports.parseDocument({ uri, name: 'file', byteCount: text.length });
    await imports.commitImport(file, { isLookupAllowed: false });
  }
  const target = await createBackupTestApp();
  await target.restoreText(await source.exportText());
  expect(await target.backup.countRecords()).toMatchObject({ books: 5, quotes: 2 });
  expect(await target.dumpLibrary()).toEqual(await source.dumpLibrary());
});

test('a file is removed only if it is unused at two launches in a row', async () => {
  const app = await createBackupTestApp(buildCompleteLibrary('old'));
  const usedPaths = [...app.listLocalPaths(), 'media/pending.jpg'];
  for (const path of ['media/unreferenced.jpg', 'media/pending.jpg', 'cache/export.csv']) {
    await app.device.files.writeBytes(path, new Uint8Array(1));
  }
  await app.backup.removeUnusedFiles();
  expect(app.listLocalPaths()).toHaveLength(usedPaths.length + 2);
  await app.runSql("update books set cover_path = 'media/pending.jpg' where cover_path is null");
  await app.backup.removeUnusedFiles();
  expect(app.listLocalPaths()).toEqual(usedPaths);
});

describe.each(['failure', 'kill'])('a %s at each write', (mode) => {
  test('of a restore leaves the complete old library or the complete new one', async () => {
    const source = await createBackupTestApp(buildCompleteLibrary('new'));
    const [text, newDump] = [await source.exportText(), await source.dumpLibrary()];
    const oldDump = await (await createBackupTestApp(buildCompleteLibrary('old'))).dumpLibrary();
    const writeCount = await interruptEachWrite(mode, {
      library: buildCompleteLibrary('old'),
      operation: (app) => app.restoreText(text),
      async verifyApp(app, outcome) {
        await app.backup.removeUnusedFiles();
        await app.backup.removeUnusedFiles();
        const isRestored = (await app.backup.getRestorePoint()) !== null;
        if (outcome !== 'killed') expect(isRestored).toBe(outcome === 'succeeded');
        expect(await app.dumpLibrary()).toEqual(isRestored ? newDump : oldDump);
        expect(app.listLocalPaths()).toHaveLength(isRestored ? 5 : 4);
        await app.backup.undoRestore();
        expect(await app.dumpLibrary()).toEqual(oldDump);
      },
    });
    expect(writeCount).toBeGreaterThan(50);
  });

  test('of a backup leaves the library and a readable newest backup', async () => {
    let currentDump;
    const writeCount = await interruptEachWrite(mode, {
      library: buildCompleteLibrary('old'),
      async prepareApp(app) {
        for (let index = 0; index < 2; index++) {
          await app.backup.backUpNow();
          await app.runSql('update goals set target_books = target_books + 1');
          app.device.clock.advanceTime(HOUR_MS);
        }
        currentDump ??= await app.dumpLibrary();
      },
      operation: (app) => app.backup.backUpNow(),
      async verifyApp(app, outcome) {
        expect(await app.dumpLibrary()).toEqual(currentDump);
        const names = (await app.backup.listCloudBackups()).map(({ name }) => name);
        expect(names).toContain((await app.backup.getCloudStatus()).lastUpload.name);
        const { records, mediaPaths } = await app.backup.prepareRestore({
          kind: 'cloud',
          name: names[0],
        });
        expect(mediaPaths).toHaveLength(4);
        const [[targetBooks]] = await app.runSql('select target_books from goals');
        expect(outcome === 'succeeded' ? [targetBooks] : [targetBooks - 1, targetBooks]).toContain(
          records.goals[0].targetBooks,
        );
      },
    });
    expect(writeCount).toBeGreaterThan(30);
  });
});
