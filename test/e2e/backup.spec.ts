import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { chooseBackupFile, exportBackup } from './support/backupSteps';
import { expect, test } from './support/fixtures';
import { answerAnalyticsConsent, completeOnboarding } from './support/onboardingSteps';

const API_PATH_PATTERN = /^\/(answers|books|covers|events|subscription)/;
const NOTES_QUERY = 'select title, text from books join notes on book_id = books.id order by title';

function buildLibrary(bookCount, idPrefix = '') {
  const builder = createLibraryBuilder(idPrefix);
  for (let number = 1; number <= bookCount; number++) {
    builder.addNote(builder.addBook({ title: `Volume ${idPrefix}${number}` }), `Note ${number}`);
  }
  return builder;
}

const getBackupSwitch = (app) => app.getByRole('switch', /^Back up to/);

/** Stores `records` only after the backup at launch has found the library empty. */
async function launchWithoutBackup(app, records) {
  await app.launchApp({ path: '/settings' });
  await expect(getBackupSwitch(app)).toContainText('Starts when you add a book');
  await app.seedLibrary(records);
}

async function backgroundApp(app) {
  await app.pressPanelButton('Home');
  await app.pressPanelButton('Open Hushleaf');
}

test('acceptance check 10: an exported library returns after its data is deleted', async ({
  app,
}) => {
  await app.launchApp({ records: buildLibrary(10).records, path: '/settings' });
  const expectedNotes = await app.runSql(NOTES_QUERY);
  const backup = await exportBackup(app);

  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(app.getByText('All data deleted')).toBeVisible();
  expect(await app.countRows('books')).toBe(0);

  await app.pressButton('Restore from a file');
  await chooseBackupFile(app, backup.subarray(0, 900));
  await expect(app.getByText(/This backup is incomplete/)).toBeVisible();
  await chooseBackupFile(app, backup);
  await expect(app.getByRole('group', 'Books: 10 in the backup, 0 on this phone')).toBeVisible();
  expect(await app.countRows('books')).toBe(0);
  await app.pressButton('Restore this backup');
  await expect(app.getByText('10 books are on your shelves.')).toBeVisible();
  await app.pressButton('Go to my library');
  await expect(app.getByRole('button', /Volume 10/)).toBeVisible();
  expect(expectedNotes).toHaveLength(10);
  expect(await app.runSql(NOTES_QUERY)).toEqual(expectedNotes);

  await test.step('a restore over a library can be undone after a relaunch', async () => {
    await app.seedLibrary(buildLibrary(2, 'extra-').records);
    await app.openLink('/settings/restore/file');
    await chooseBackupFile(app, backup);
    await app.pressButton('Replace my library');
    await app.pressButton('Go to my library');
    expect(await app.countRows('books')).toBe(10);
    await app.reloadApp();
    await app.openLink('/settings');
    await app.pressButton(/^Undo last restore/);
    await app.pressButton('Undo restore');
    await expect(app.getByText('Restore undone')).toBeVisible();
    expect(await app.countRows('books')).toBe(12);
  });
});

test('a library moves to a new phone through the cloud, with a photo and a voice note', async ({
  app,
}) => {
  const media = {
    'media/page.jpg': [...Buffer.alloc(60_000, 'photo\xff', 'latin1')],
    'media/voice.m4a': [...Buffer.alloc(1_000, 'voice\x00', 'latin1')],
  };
  const { records, addQuote } = buildLibrary(3);
  const [book] = records.books;
  addQuote(book, 'A scanned line', { source: 'scan', photoUri: 'media/page.jpg' });
  records.voiceNotes.push({
    id: 'voice-note',
    bookId: book.id,
    fileUri: 'media/voice.m4a',
    durationSec: 4,
    transcript: 'A spoken thought',
    waveform: [0.2, 0.8],
    createdAt: book.createdAt,
  });
  await launchWithoutBackup(app, records);
  await app.page.evaluate(async (json) => {
    for (const [path, bytes] of Object.entries(JSON.parse(json))) {
      await globalThis.hushleaf.device.files.writeBytes(path, Uint8Array.from(bytes));
    }
  }, JSON.stringify(media));

  for (const [mode, status] of [
    ['signedOut', 'Sign in to iCloud'],
    ['unreachable', 'iCloud couldn’t be reached'],
    ['full', 'iCloud is full'],
  ]) {
    await app.selectPanelOption('Cloud account', mode);
    await backgroundApp(app);
    await expect(getBackupSwitch(app)).toContainText(status);
  }
  await app.selectPanelOption('Cloud account', 'available');
  await app.reloadApp();
  await expect(getBackupSwitch(app)).toContainText('Last backup: Today at');

  await app.selectPanelOption('Cloud account', 'indexing');
  await app.pressReloadingButton('Switch to a new phone');
  await answerAnalyticsConsent(app);
  await expect(app.getByText('None found')).toBeVisible();
  expect(
    await app.page.evaluate(() => globalThis.hushleaf.device.files.listFiles('media')),
  ).toEqual([]);
  await app.selectPanelOption('Cloud account', 'available');
  await app.pressButton(/Check again/);
  await app.pressButton('Restore my library');
  await app.pressButton(/3 books · 2 media files/);
  await app.pressButton('Restore this backup');
  await app.pressButton('Go to my library');
  await expect(app.getByRole('button', /Volume 3/)).toBeVisible();

  const paths = await app.runSql(
    'select photo_uri from quotes union all select file_uri from voice_notes',
  );
  const restoredMedia = await app.page.evaluate(async (mediaPaths) => {
    const contents = {};
    for (const path of mediaPaths)
      contents[path] = [...(await globalThis.hushleaf.device.files.readBytes(path))];
    return JSON.stringify(contents);
  }, paths.flat());
  expect(restoredMedia).toBe(JSON.stringify(media));

  await test.step('a backup that onboarding missed is offered at the next launch', async () => {
    await app.selectPanelOption('Cloud account', 'indexing');
    await app.pressReloadingButton('Switch to a new phone');
    await completeOnboarding(app);
    await app.selectPanelOption('Cloud account', 'available');
    await app.reloadApp();
    await expect(app.getByRole('dialog', 'Restore your library?')).toContainText('3 books');
  });

  await app.pressReloadingButton('Reset');
  await app.getByRole('button', 'Skip').waitFor();
  await expect(app.panel).toContainText('Files in the cloud: 0');
  expect(await app.page.evaluate(() => globalThis.hushleaf.device.files.blobs.size)).toBe(0);
});

test('a Google Drive backup is offered once the reader connects after onboarding', async ({
  app,
}) => {
  await launchWithoutBackup(app, buildLibrary(2).records);
  await app.selectPanelOption('Cloud provider', 'googleDrive');
  await app.pressButton('Back up now');
  await expect(getBackupSwitch(app)).toContainText('Last backup');

  await app.pressReloadingButton('Switch to a new phone');
  await answerAnalyticsConsent(app);
  await expect(app.getByRole('button', 'Connect Google Drive')).toBeVisible();
  await app.pressButton('Go to my library');
  await app.pressButton('Settings');
  await expect(getBackupSwitch(app)).toContainText('Google Drive needs your permission');
  await app.pressButton('Connect Google Drive');
  await app.pressButton('See backups');
  await expect(app.getByRole('button', /2 books/)).toBeVisible();

  await app.pressButton(/^Delete backup from Today/);
  await app.pressButton('Delete backup');
  await expect(app.getByText('No backups found')).toBeVisible();
});

test('the server hears nothing unasked, and analytics only while consent is yes', async ({
  app,
}) => {
  const requestNames = [];
  app.page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== process.env.E2E_API_URL || !API_PATH_PATTERN.test(pathname)) return;
    requestNames.push(pathname === '/events' ? request.postDataJSON().name : pathname);
  });
  await app.launchApp({ records: buildLibrary(1).records, isOnboardingDone: false });
  await app.pressButton('Skip');
  const [noBox, yesBox] = await Promise.all(
    ['No, thanks', 'Yes, share'].map((name) => app.getByRole('button', name).boundingBox()),
  );
  expect(Math.abs(noBox.width - yesBox.width)).toBeLessThan(10);
  await app.pressButton('No, thanks');
  await app.pressButton('Go to my library');
  await app.pressButton('Settings');
  await exportBackup(app);

  const consentSwitch = app.getByRole('switch', 'Share anonymous usage');
  async function setConsent(isAllowed) {
    await consentSwitch.click();
    await expect(consentSwitch).toBeChecked({ checked: isAllowed });
  }
  await setConsent(true);
  const [response] = await Promise.all([app.page.waitForResponse('**/events'), app.reloadApp()]);
  expect(response.status()).toBe(204);
  expect(requestNames).toEqual(['appOpened']);

  await app.setNetwork('offline');
  await exportBackup(app);
  await setConsent(false);
  await app.setNetwork('wifi');
  await app.reloadApp();
  await exportBackup(app);

  // Events are sent in order, so this one proves that none was sent or queued before it.
  await setConsent(true);
  await Promise.all([app.page.waitForResponse('**/events'), exportBackup(app)]);
  expect(requestNames).toEqual(['appOpened', 'exportCompleted']);
});

test('a database that does not open can be retried, or replaced from a backup', async ({ app }) => {
  await launchWithoutBackup(app, buildLibrary(2).records);
  await app.pressButton('Back up now');
  await expect(app.getByText('Backed up to iCloud')).toBeVisible();
  await app.seedLibrary(buildLibrary(1, 'later-').records);

  await app.pressReloadingButton('Damage database');
  await app.pressButton('Try again');
  await expect(app.getByText('Your library still won’t open.')).toBeVisible();
  await app.pressPanelButton('Repair');
  await app.pressButton('Try again');
  await expect(app.getByRole('button', /Volume later-1/)).toBeVisible();

  await app.pressReloadingButton('Damage database');
  await app.pressButton('Restore from iCloud');
  await app.pressButton(/2 books/);
  await app.pressButton('Restore this backup');
  await app.pressButton('Go to my library');
  await expect(app.getByRole('button', /Volume 2/)).toBeVisible();
  await app.reloadApp();
  expect(await app.countRows('books')).toBe(2);
});
