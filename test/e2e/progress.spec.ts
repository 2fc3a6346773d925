import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { getLogSheet } from './support/sessionSteps';

/** Launches with a 25-minute session that ended yesterday, after `position`, and is not logged. */
async function launchWithPendingLog(app, bookFields, position) {
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Passing', shelf: 'reading', ...bookFields });
  const read = builder.addRead(book, { status: 'active', startedAt: '2026-06-10' });
  builder.addProgress(read, '2026-06-10', position);
  builder.addSession(read, { date: '2026-06-14', minutes: 25, blocking: true, isLogPending: true });
  await app.launchApp({ records: builder.records });
  await expect(getLogSheet(app)).toBeVisible();
  return read;
}

async function submitValue(app, label, text) {
  await app.getByRole('textbox', label).fill(text);
  await app.pressButton('Save progress');
}

async function tapBackdrop(app) {
  // The backdrop ignores taps until the sheet has stopped moving.
  await app.getByRole('button', 'Save progress').hover();
  await app.getByRole('button', 'Close sheet').click({ position: { x: 100, y: 100 } });
}

const expectAlert = (app, text) =>
  expect(app.screen.getByRole('dialog').getByRole('alert')).toContainText(text);

test('acceptance check 5: page 120 of a 100-page book shows a validation error', async ({
  app,
}) => {
  await launchWithPendingLog(app, { pageCount: 100 }, 40);
  await app.getByRole('radio', 'Percent').click();
  await submitValue(app, 'Percent reached', '101');
  await expectAlert(app, 'Enter a percentage from 40 to 100.');
  await app.getByRole('radio', 'Page').click();
  for (const text of ['39', '', 'ten', '120']) {
    await app.getByRole('textbox', 'Page reached').fill('50');
    await expect(app.getByText('+10 pages')).toBeVisible();
    await submitValue(app, 'Page reached', text);
    await expectAlert(app, 'Enter a page from 40 to 100.');
  }
  expect(await app.runSql('select end_page from sessions')).toEqual([[null]]);

  await tapBackdrop(app);
  await app.pressButton('Keep editing');
  await app.pressButton('Correct the page count');
  await app.getByRole('textbox', 'Pages').fill('160');
  await app.pressButton('Save');
  await expect(app.getByText('40 left')).toBeVisible();
  await app.pressButton('Save progress');
  await expect(getLogSheet(app)).toBeHidden();
  expect(
    await app.runSql(
      'select start_page, end_page, date from sessions join progress_entries on session_id = sessions.id',
    ),
  ).toEqual([[40, 120, '2026-06-14']]);
});

test('an audiobook is logged in hours and minutes, up to its length', async ({ app }) => {
  const read = await launchWithPendingLog(app, { format: 'audio', audioMinutes: 250 }, 70);
  await expect(getLogSheet(app)).toContainText('You listened for 25 minutes');
  await expect(app.getByRole('textbox', 'Minutes')).toHaveValue('35');
  await submitValue(app, 'Hours', '4');
  await expectAlert(app, 'Enter a position from 1 h 10 min to 4 h 10 min.');
  await submitValue(app, 'Hours', '2');
  await expect(getLogSheet(app)).toBeHidden();
  expect(await app.runSql('select minutes_listened, end_page from sessions')).toEqual([[85, null]]);
  await app.openLink(`/books/${read.bookId}`);
  await expect(app.getByText('1 h 35 min of listening left')).toBeVisible();
});

test('progress is logged without a timer, edited and deleted', async ({ app }) => {
  const read = await launchWithPendingLog(app, { pageCount: 200 }, 40);
  await tapBackdrop(app);
  await expect(getLogSheet(app)).toBeHidden();
  await app.openLink(`/books/${read.bookId}`);

  await app.pressButton(/^Page 40 of 200/);
  await expectAlert(app, 'This completes your 25 min session');
  await submitValue(app, 'Page reached', '65');
  await app.pressButton(/^Page 65 of 200.*About 2 h 15 min left at your pace of 60 pages an hour/);
  await app.getByRole('radio', 'Percent').click();
  await submitValue(app, 'Percent reached', '50');
  await expect(app.getByRole('button', /^Page 100 of 200/)).toBeVisible();

  await app.openLink(`/reads/${read.id}`);
  await app.pressButton(/Page 40 to 65/);
  await submitValue(app, 'Page reached', '101');
  await expectAlert(app, 'Enter a page from 40 to 100.');
  await app.getByRole('textbox', 'Page reached').fill('70');
  await submitValue(app, 'Minutes read', '241');
  await expectAlert(app, 'Enter a time from 0 to 240 minutes.');
  await submitValue(app, 'Minutes read', '30');
  await expect(app.getByRole('button', /Today.*Page 70 to 100/)).toBeVisible();

  await app.pressButton(/Page 40 to 70.*30 min/);
  await app.pressButton('Delete');
  await app
    .getByRole('dialog', 'Delete this session?')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(app.getByRole('button', /Page 40 to 100/)).toBeVisible();
});

test('moving an unlogged session to an earlier day gives it no pages', async ({ app }) => {
  const read = await launchWithPendingLog(app, { pageCount: 200 }, 40);
  await tapBackdrop(app);
  await app.openLink(`/reads/${read.id}`);
  await app.pressButton(/No position logged/);
  await app.pressButton(/^Read on/);
  await app.screen.locator('input[type=date]').fill('2026-06-09');
  await app.pressButton('Done');
  await app.pressButton('Save progress');
  await expect(app.getByRole('button', /9 Jun 2026.*No position logged/)).toBeVisible();
  await expect(app.getByRole('button', /10 Jun 2026.*Page 0 to 40/)).toBeVisible();
});
