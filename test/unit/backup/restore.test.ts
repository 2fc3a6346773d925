import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { updateBook } from '@/db/repositories/bookRepository';
import { updateEntitlement } from '@/db/repositories/entitlementRepository';
import { cloudUsageSetting } from '@/domain/ask/cloudUsage';
import { MINUTE_MS } from '@/domain/localDate';
import { scanUsageSetting } from '@/domain/quoteScan/scanUsage';
import { appSettings } from '@/domain/settings';
import { buildCompleteLibrary } from '../../../dev/sample/completeLibrary';
import { findInvariantViolations } from '../../support/invariants';
import { createBackupTestApp, formatBackup } from './backupTestApp';
import { randomLibrary } from './randomLibrary';

const PHONE_SETTINGS_QUERY = `select * from settings
  where key <> 'background' and (key not like 'backup%' or key = 'backupEnabled')`;

let backupText;
let backupDump;
beforeAll(async () => {
  const app = await createBackupTestApp(buildCompleteLibrary('new'));
  backupText = await app.exportText();
  backupDump = await app.dumpLibrary();
});

const createOldApp = () => createBackupTestApp(buildCompleteLibrary('old'));

/** Applies `edit` to the parsed backup, and gives the result a valid checksum. */
function createEditedBackup(edit) {
  const document = JSON.parse(backupText);
  edit(document);
  return formatBackup(document);
}

describe('export and restore', () => {
  test('reproduce every row and media byte of random libraries', async () => {
    const target = await createOldApp();
    await fc.assert(
      fc.asyncProperty(randomLibrary, async (library) => {
        const source = await createBackupTestApp(library);
        const text = await source.exportText();
        await target.restoreText(text);
        expect(await target.dumpLibrary()).toEqual(await source.dumpLibrary());
        expect(formatBackup(JSON.parse(text))).toBe(text);
      }),
      { seed: 9, numRuns: 30, endOnFailure: true },
    );
  });

  test('keep the text around a NUL or a lone surrogate', async () => {
    const library = buildCompleteLibrary('new');
    library.records.books[0].title = '\0Emma 📚 \ud83d';
    const source = await createBackupTestApp(library);
    await source.database.write((executor) =>
      updateBook(executor, library.records.books[1].id, { title: '\0Walden \udcda' }),
    );
    const target = await createBackupTestApp();
    await target.restoreText(await source.exportText());
    expect(await target.runSql('select title from books order by rowid')).toEqual([
      ['\ufffdEmma 📚 \ufffd'],
      ['\ufffdWalden \ufffd'],
    ]);
  });

  test('accept a byte order mark and CRLF line endings', async () => {
    const app = await createOldApp();
    await app.restoreText(`\ufeff${backupText.trimEnd().replaceAll('\n', '\r\n')}`);
    expect(await app.dumpLibrary()).toEqual(backupDump);
  });

  test('hold one revision of a library that changes during the export', async () => {
    const source = await createOldApp();
    const exporting = source.exportText();
    for (let index = 0; index < 5; index++) await source.runSql('select 1');
    await source.runSql("delete from books where shelf = 'reading'");
    const { books, reads, notes } = JSON.parse(await exporting);
    expect([books.length, reads.length, notes.length]).toEqual([1, 1, 0]);
  });

  test('keep a record whose media file is missing', async () => {
    const source = await createOldApp();
    await source.device.files.deleteFile('media/old-voice.m4a');
    const target = await createBackupTestApp();
    await target.restoreText(await source.exportText());
    expect(await target.dumpLibrary()).toEqual(await source.dumpLibrary());
  });

  test('end a running session at the backup, and never replace one', async () => {
    const app = await createOldApp();
    const { sessions } = app.services;
    await sessions.startSession({ bookId: 'old-book-1', plannedMinutes: 30, isBlocking: false });
    app.device.clock.advanceTime(7 * MINUTE_MS);
    const text = await app.exportText();
    app.device.clock.advanceTime(10 * MINUTE_MS);
    await expect(app.restoreText(text)).rejects.toMatchObject({ code: 'backupSessionActive' });
    await expect(app.backup.deleteAllData()).rejects.toMatchObject({ code: 'backupSessionActive' });
    await sessions.endSession();
    await app.restoreText(text);
    expect(
      await app.runSql('select state, read_ms from sessions where planned_minutes = 30'),
    ).toEqual([['ended', 7 * MINUTE_MS]]);
  });

  test('can be undone, even after shared media was deleted, and the undo can be undone', async () => {
    const app = await createBackupTestApp(buildCompleteLibrary('new'));
    await app.restoreText(createEditedBackup((document) => (document.notes = [])));
    await app.runSql('delete from voice_notes');
    await app.device.files.deleteFile('media/new-voice.m4a');
    const editedDump = await app.dumpLibrary();
    await app.backup.undoRestore();
    expect(await app.dumpLibrary()).toEqual(backupDump);
    await app.backup.undoRestore();
    expect(await app.dumpLibrary()).toEqual(editedDump);
    expect(app.listLocalPaths()).toEqual([
      ...Object.keys(editedDump.media).sort(),
      (await app.backup.getRestorePoint()).path,
    ]);
  });
});

describe('a refused file changes nothing', () => {
  async function expectRefusal(code, texts) {
    const app = await createOldApp();
    const expectedState = [await app.dumpLibrary(), app.listLocalPaths()];
    for (const [index, text] of texts.entries()) {
      await expect(app.prepareText(text), `file ${index}`).rejects.toMatchObject({ code });
    }
    expect([await app.dumpLibrary(), app.listLocalPaths()]).toEqual(expectedState);
  }

  test('foreign', () =>
    expectRefusal('backupForeign', [
      '',
      'Title,Author\n',
      '{"schemaVersion":1,"books":[]}',
      Buffer.from([0xff, 0xd8, 0]),
    ]));

  test('newer', () =>
    expectRefusal('backupTooNew', [
      createEditedBackup((document) => (document.schemaVersion = 2)),
      '{ "format": "hushleaf-backup", "schemaVersion": 10, "library": {} }',
    ]));

  test('truncated at, before or within any line end', () => {
    const lineEnds = [...backupText.trimEnd().matchAll(/\n|.$/gs)].map((match) => match.index);
    const lengths = lineEnds.flatMap((index) => [index - 9, index - 1, index]);
    return expectRefusal(
      'backupTruncated',
      lengths.map((length) => backupText.slice(0, length)),
    );
  });

  test('edited', () =>
    expectRefusal('backupEdited', [
      backupText.replace('Middlemarch', 'Middlemarsh'),
      backupText.replace('"data":"Q', '"data":"R'),
      backupText.replace('"rating":9', '"rating":'),
      backupText.replace('"createdAt"', '"isPro":true,"createdAt"'),
      backupText.replace(/\n\{"year".*/, ''),
      JSON.stringify(JSON.parse(backupText), null, 2),
      backupText + backupText,
    ]));

  test('a path outside media/ under a valid checksum', () => {
    const paths = [
      '../SQLite/hushleaf.db',
      'media/../hushleaf.db',
      '/media/a.jpg',
      'file:///a.jpg',
      'media/..',
      'media/a/b.jpg',
      'media/a\\b.jpg',
      'media/%2e%2e%2fa.jpg',
      'media/a.jpg\n',
    ];
    return expectRefusal(
      'backupInvalid',
      paths.flatMap((path) => [
        createEditedBackup((document) => (document.media[0].path = path)),
        createEditedBackup((document) => (document.books[0].coverPath = path)),
        createEditedBackup((document) => (document.quotes[0].photoUri = path)),
        createEditedBackup((document) => (document.voiceNotes[0].fileUri = path)),
        createEditedBackup((document) => (document.background = path)),
      ]),
    );
  });

  test('an invalid value under a valid checksum', () =>
    expectRefusal(
      'backupInvalid',
      [
        (document) => (document.reads[0].rating = 11),
        (document) => (document.books[0].spineColor = '#abc'),
        (document) => (document.reads[1].finishedAt = '2024-02-30'),
        (document) => (document.reads[1].finishedAt = '2020-01-01'),
        (document) => (document.sessions[0].readMs = 1e9),
        (document) => (document.media[1].offset = 5),
        (document) => (document.settings = [{ key: 'entitlement', value: '{"isPro":true}' }]),
        (document) => delete document.notes,
        (document) => delete document.media,
      ].map(createEditedBackup),
    ));

  test('duplicates and unresolved references under a valid checksum', () =>
    expectRefusal(
      'backupInconsistent',
      [
        (document) => document.books.pop(),
        (document) => document.notes.push(document.notes[0]),
        (document) => document.reads.push({ ...document.reads[2], id: 'second-active-read' }),
        (document) => (document.sessions[0].readId = 'unknown'),
        (document) => (document.progressEntries[2].readId = 'unknown'),
      ].map(createEditedBackup),
    ));
});

describe('a forged file with a valid checksum', () => {
  test('cannot set Pro, a consent, a counter or the address of a cover', async () => {
    const app = await createOldApp();
    await storePhoneSettings(app, { isPro: false });
    const expectedSettings = await app.runSql(PHONE_SETTINGS_QUERY);
    const claims = {
      entitlement: { isPro: true },
      analyticsConsent: 'yes',
      cloudAiEnabled: true,
      backupEnabled: true,
      blockSelection: 'forged',
      usageCounter: { cloudAnswers: 0, quotesScanned: 0 },
    };
    await app.restoreText(
      createEditedBackup((document) => {
        const resetSettings = Object.fromEntries(expectedSettings.map(([key]) => [key, null]));
        Object.assign(document, resetSettings, claims, { settings: claims });
        document.books[0].coverUrl = 'https://covers.invalid/1.jpg';
      }),
    );
    expect(await app.runSql(PHONE_SETTINGS_QUERY)).toEqual(expectedSettings);
    expect(await app.runSql("select cover_url from books where id = 'new-book-1'")).toEqual([
      [null],
    ]);
  });

  test('cannot break an invariant', async () => {
    const app = await createOldApp();
    for (const edit of [
      (document) => (document.books[0].shelf = 'toRead'),
      (document) => (document.books[1].shelf = 'reading'),
      (document) => (document.books[1].shelf = 'finished'),
      (document) => (document.sessions[0].bookId = document.books[1].id),
      (document) =>
        document.sessions.forEach((session) =>
          Object.assign(session, { state: 'running', endedAt: null }),
        ),
      (document) => (document.progressEntries[2].startPosition = 0),
      (document) => (document.progressEntries[1].endPosition = 5_000),
      (document) => (document.reads[0].startPosition = 5_000),
    ]) {
      await app.restoreText(createEditedBackup(edit));
      expect(await findInvariantViolations(app.runSql)).toEqual([]);
      expect(await app.backup.countRecords()).toMatchObject({
        books: 2,
        reads: 4,
        sessions: 2,
        progressEntries: 3,
      });
    }
  });
});

async function storePhoneSettings({ database, services }, entitlement) {
  await database.write((executor) =>
    updateEntitlement(executor, { ...entitlement, plan: 'yearly' }),
  );
  await services.settings.setValue(appSettings.analyticsConsent, 'no');
  await services.settings.setValue(cloudUsageSetting, { monthKey: '2026-06', cloudAnswers: 5 });
  await services.settings.setValue(scanUsageSetting, { dayKey: '2026-06-15', quotesScanned: 2 });
  await services.settings.setValue(appSettings.backupEnabled, false);
  await services.settings.setValue(appSettings.blockSelection, 'selection-token');
}

test('deleting all data leaves no record or file, and keeps the phone’s settings', async () => {
  const app = await createOldApp();
  await storePhoneSettings(app, { isPro: true });
  await app.restoreText(backupText);
  expect([...app.device.temporaryFiles.deletedUris]).toHaveLength(1);
  expect(await app.exportText()).not.toMatch(
    /isPro|yearly|Consent|Enabled|cloudAnswers|quotesScanned|selection-token/,
  );
  const expectedSettings = await app.runSql(PHONE_SETTINGS_QUERY);
  await app.backup.deleteAllData();
  expect(await app.dumpLibrary()).toEqual(await (await createBackupTestApp()).dumpLibrary());
  expect(app.listLocalPaths()).toEqual([]);
  expect(await app.runSql(PHONE_SETTINGS_QUERY)).toEqual(expectedSettings);
});
