import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { countDeletedTemporaryFiles } from './support/temporaryFiles';

async function launchNotes(app, addRecords = () => undefined) {
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Jane Eyre', authors: ['Charlotte Brontë'] });
  addRecords(builder, book);
  await app.launchApp({ records: builder.records, path: `/notes?bookId=${book.id}` });
}

async function addEntry(app, name) {
  await app.pressButton('Add a note');
  await app.screen.getByRole('button', { name }).click();
}

const readSharedText = (app) =>
  app.page.evaluate(() =>
    globalThis.hushleaf.device.sharing.state.getState().lastItem?.blob.text(),
  );

async function waitForRecordedSeconds(app, seconds) {
  const readSeconds = async () =>
    Number((await app.screen.getByRole('timer').innerText()).replace(':', ''));
  await expect.poll(readSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

test('a note survives a kill while it is being typed, and its deletion can be undone', async ({
  app,
}) => {
  const text = 'Rochester at forty';
  await launchNotes(app);
  await addEntry(app, 'Write a note');
  await app.getByRole('textbox', 'Note').pressSequentially(text);
  await expect(app.getByText(/^Saved$/)).toBeVisible();
  await app.killApp();
  await app.reopenApp();
  await app.openLink('/notes');

  await app.getByText(text).click();
  await app.getByRole('textbox', 'Note').fill(`${text}, edited`);
  await app.pressButton('Done');
  const card = app.screen.getByRole('button', { name: `${text}, edited` });
  await expect(card).toBeVisible();
  await app.pressButton('Note options');
  await app.pressButton('Delete');
  await expect(app.getByText('Keep what stays with you')).toBeVisible();
  await app.getByText('Undo').click();
  await expect(card).toBeVisible();
});

test('a typed quote is validated, shared, exported and found among all books', async ({ app }) => {
  await launchNotes(app, (builder) => {
    const other = builder.addBook({ title: 'Walden' });
    builder.addNote(other, 'The loon is a laughing bird');
    for (let index = 0; index < 60; index++) builder.addNote(other, `Bean row ${index}`);
  });
  await addEntry(app, 'Type a quote');
  await app.getByRole('textbox', 'Quote').fill('I am no bird');
  await app.getByRole('textbox', 'Page (optional)').fill('0');
  await expect(app.screen.getByRole('alert')).toContainText('Enter a page number');
  await app.getByRole('textbox', 'Page (optional)').fill('293');
  await app.pressButton('Done');
  await expect(app.getByText('Page 293 · Today')).toBeVisible();

  await app.pressButton('Quote options');
  await app.pressButton('Share text');
  await expect
    .poll(() => readSharedText(app))
    .toBe('“I am no bird”\n— Charlotte Brontë, Jane Eyre, p. 293');
  await app.pressButton('Export as Markdown');
  await expect.poll(() => readSharedText(app)).toContain('> I am no bird\n\n*Page 293');

  await app.pressButton('Back');
  await app.openLink('/notes');
  await app.getByRole('searchbox', 'Search notes and quotes').fill('BIRD');
  const cards = app.screen.getByRole('button', { name: /^(Note|Quote) options$/ });
  await expect(app.getByText('The loon is a laughing bird')).toBeVisible();
  await expect(cards).toHaveCount(2);
  await app.getByRole('radio', 'Quotes').click();
  await expect(cards).toHaveCount(1);
});

test('a voice note is recorded with a pause, and plays, seeks and is searchable after a reload', async ({
  app,
}) => {
  await launchNotes(app, (builder, book) => builder.addNote(book, 'Typed thought'));
  await addEntry(app, 'Record a voice note');
  await waitForRecordedSeconds(app, 1);
  await app.pressButton('Pause');
  await expect(app.getByText('Paused')).toBeVisible();
  await app.pressButton('Resume');
  await waitForRecordedSeconds(app, 3);
  await app.pressButton('Save recording');
  await expect(app.getByText('The narrator keeps apologising')).toBeVisible();

  await app.reloadApp();
  await app.getByRole('searchbox', 'Search notes and quotes').fill('narrator');
  await expect(app.getByText('Typed thought')).toBeHidden();
  const slider = app.getByRole('slider', 'Playback position');
  await slider.click();
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  // Only reaching the end of the audio returns the position to 0.
  await app.pressButton('Play voice note');
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await expect(app.getByRole('button', 'Play voice note')).toBeVisible();
});

test('a denied microphone leads to the settings, and only Discard loses a recording', async ({
  app,
}) => {
  const playButtons = app.getByRole('button', 'Play voice note');
  await launchNotes(app);
  await app.panel.getByRole('checkbox', { name: 'Microphone' }).uncheck();
  await addEntry(app, 'Record a voice note');
  await app.pressButton('Open settings');
  await app.phone.getByRole('checkbox', { name: 'Microphone' }).check();
  await app.phone.getByRole('button', { name: 'Back to Hushleaf' }).click();
  await app.pressButton('Try again');
  await waitForRecordedSeconds(app, 1);
  await app.pressPanelButton('Home');
  await app.reopenApp();
  await expect(playButtons).toHaveCount(1);

  await addEntry(app, 'Record a voice note');
  await waitForRecordedSeconds(app, 1);
  await app.getByRole('button', 'Close sheet').click({ position: { x: 100, y: 100 } });
  await expect(playButtons).toHaveCount(2);

  await addEntry(app, 'Record a voice note');
  await app.pressButton('Discard');
  await app
    .getByRole('dialog', 'Discard this recording?')
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(playButtons).toHaveCount(2);
  expect(await app.runSql('SELECT count(*) FROM voice_notes')).toEqual([[2]]);
  await expect.poll(() => countDeletedTemporaryFiles(app)).toBe(3);
});
