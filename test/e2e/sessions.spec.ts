import { MINUTE_MS } from '@/domain/localDate';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { installRenderRecorder, recordTimerTicks } from './support/renderRecorder';
import {
  answerAuthorizationPrompt,
  enableBlocking,
  expectAppState,
  getLogSheet,
  getTimer,
  logPage,
  pickApps,
  selectOneMinute,
  startSession,
} from './support/sessionSteps';

function launchAtSetup(app) {
  const builder = createLibraryBuilder();
  builder.addBook({ id: 'emma', title: 'Emma' });
  builder.addRead(builder.addBook({ id: 'dune', title: 'Dune', shelf: 'reading' }), {
    status: 'active',
  });
  const book = builder.addBook({
    id: 'middlemarch',
    title: 'Middlemarch',
    shelf: 'reading',
    pageCount: 880,
  });
  builder.addRead(book, { status: 'active', startedAt: '2026-06-01', startPosition: 412 });
  return app.launchApp({ records: builder.records, path: '/books/middlemarch/session' });
}

/** Runs in the page. Clicks `element`, and returns whether End can be tapped as soon as it appears. */
function clickAndHitTestEnd(element) {
  return new Promise((resolve) => {
    new MutationObserver(() => {
      const button = [...document.querySelectorAll('[role=button]')].find((candidate) =>
        candidate.textContent.endsWith('End'),
      );
      if (!button) return;
      const { x, y, width, height } = button.getBoundingClientRect();
      resolve(button.contains(document.elementFromPoint(x + width / 2, y + height / 2)));
    }).observe(document.body, { childList: true, subtree: true });
    element.click();
  });
}

const getMirror = (app, name) => app.panel.getByRole('button', { name, exact: true });

test('acceptance check 4: a 1-minute session blocks 3 apps until the timer ends', async ({
  app,
}) => {
  await launchAtSetup(app);
  await enableBlocking(app);
  await selectOneMinute(app);
  await startSession(app);
  await expect(getTimer(app)).toHaveText(/^0:\d\dleft of 1 min$/);
  await expect(app.getByText('3 apps blocked')).toBeVisible();
  await expect(getMirror(app, 'Live activity')).toContainText('Middlemarch3 apps blocked');

  await app.pressPanelButton('Home');
  await expectAppState(app, 'Social', 'blocked');
  await expectAppState(app, 'Mail', 'open');
  await app.advanceTime(MINUTE_MS);
  await expectAppState(app, 'Social', 'open');

  await app.phone.getByRole('button', { name: /Time’s up.*Your apps are unlocked/ }).click();
  await logPage(app, 431);
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
  await expect(getMirror(app, 'Widget')).toContainText(/Page 431 of 880.*1-day streak/);
  await expect(getMirror(app, 'Live activity')).toBeHidden();
});

test('a block survives a kill and a reboot, lifts without the app, and is logged at relaunch', async ({
  app,
}) => {
  await launchAtSetup(app);
  await enableBlocking(app);
  await app.getByRole('radio', '45 minutes').click();
  await startSession(app);
  await expect(getMirror(app, 'Widget')).toContainText('3 apps blocked');

  await app.killApp();
  await app.advanceTime(5 * MINUTE_MS);
  await app.phone.getByRole('button', { name: 'Hushleaf widget' }).click();
  await expect(getTimer(app)).toHaveText(/^3\d:\d\dleft of 45 min$/);

  await app.pressReloadingButton('Reboot');
  await expectAppState(app, 'Videos', 'blocked');
  await app.advanceTime(180 * MINUTE_MS);
  await expectAppState(app, 'Videos', 'open');
  await expect(getMirror(app, 'Widget')).toContainText('Log your progress');

  await app.reopenApp();
  await expect(getLogSheet(app)).toContainText('You read for 45 minutes');
  await expect(async () => {
    await app.getByRole('button', 'Close sheet').click({ position: { x: 190, y: 80 } });
    await expect(getLogSheet(app)).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expect
    .poll(() => app.runSql('select read_ms, ended_at - started_at, is_log_pending from sessions'))
    .toEqual([[45 * MINUTE_MS, 45 * MINUTE_MS, 0]]);

  await test.step('two taps from Library start another blocked session', async () => {
    await app.pressButton('Start a session with Middlemarch');
    await startSession(app);
    await expect(getTimer(app)).toContainText('left of 45 min');
    await expect(app.panel).toContainText('Blocked: Social, Videos, Chat');
  });
});

test('a pause keeps apps blocked and ends the session at its deadline', async ({ app }) => {
  await launchAtSetup(app);
  await enableBlocking(app);
  await app.getByRole('radio', '10 minutes').click();
  await startSession(app);
  await app.pressButton('Add 5 min');
  await expect(getTimer(app)).toContainText('left of 15 min');
  await app.advanceTime(6 * MINUTE_MS);
  await app.pressButton('Pause');
  await expect(app.getByText(/Ends at 12:2\d unless you resume/)).toBeVisible();
  await expect(getMirror(app, 'Live activity')).toContainText('Paused · 3 apps blocked');

  await app.advanceTime(10 * MINUTE_MS);
  await app.pressButton('Resume');
  await expect(getTimer(app)).toHaveText(/^[78]:\d\dleft of 15 min$/);
  await app.pressButton('Pause');
  await expect(getTimer(app)).toContainText('Paused');
  const [[readMs]] = await app.runSql('select read_ms from sessions');
  await app.advanceTime(13 * MINUTE_MS);
  await expect(app.panel).toContainText('Blocked: Social, Videos, Chat');

  await app.pressButton('End');
  await expect(app.getByText('End this session early?')).toBeVisible();
  await app.advanceTime(2 * MINUTE_MS);
  await expect(app.getByText('End this session early?')).toBeHidden();
  await expect(getLogSheet(app)).toContainText('Your apps are unlocked');
  await expect(app.panel).toContainText('Blocked: nothing');
  expect(await app.runSql('select state, read_ms from sessions')).toEqual([['ended', readMs]]);
});

test('denial, a failed registration and revocation each leave a plain session with a notice', async ({
  app,
}) => {
  await launchAtSetup(app);
  await answerAuthorizationPrompt(app, { isAllowed: false });
  await expect(app.screen.getByRole('alert')).toContainText('Screen time access is off');
  await startSession(app);
  const notice = app.screen.getByRole('alert').filter({ hasText: 'Your apps aren’t blocked' });
  await expect(notice).toContainText('Screen time access is off');

  await app.pressButton('Open settings');
  await app.phone.getByRole('checkbox', { name: 'Screen time access' }).check();
  await app.phone.getByRole('button', { name: 'Back to Hushleaf' }).click();
  await app.panel.getByRole('checkbox', { name: 'Fail registration' }).check();
  await app.pressButton('Block apps now');

  const picker = app.phone.getByRole('dialog', { name: 'Choose apps' });
  for (const name of ['All 45 games', 'Social', 'Videos', 'Chat', 'News', 'Mail', 'Music']) {
    await picker.getByRole('checkbox', { name }).check();
  }
  await expect(picker).toContainText('You can block up to 50 apps. Pick 1 fewer.');
  await expect(picker.getByRole('button', { name: 'Done' })).toBeDisabled();
  await picker.getByRole('checkbox', { name: 'Music' }).uncheck();
  await pickApps(app, []);
  await expect(notice).toContainText('couldn’t schedule the unlock');
  await expect(app.panel).toContainText('Blocked: nothing');

  await app.panel.getByRole('checkbox', { name: 'Fail registration' }).uncheck();
  await app.getByRole('button', 'Block apps now').press('Enter');
  await expect(app.getByText('50 apps blocked')).toBeVisible();
  await expect(notice).toBeHidden();

  await app.pressPanelButton('Home');
  await app.pressPanelButton('Revoke access');
  await app.reopenApp();
  await expect(notice).toContainText('Screen time access is off');
  await expect(getMirror(app, 'Live activity')).toContainText('Reading');
  await app.pressButton('End');
  await expect(getLogSheet(app)).toBeVisible();
});

test('a tick renders only the timer and runs no SQL, and a clock set back adds no time', async ({
  app,
}) => {
  await installRenderRecorder(app.page);
  await launchAtSetup(app);
  await startSession(app);
  expect(await app.page.evaluate(() => globalThis.renderCounts.other)).toBeGreaterThan(0);
  const expected = { statementCount: 0, hasTimerRendered: true, otherRenderCount: 0 };
  // Polling skips the refreshes that follow the start. Work on every tick would fail every attempt.
  await expect.poll(() => recordTimerTicks(getTimer(app)), { timeout: 30_000 }).toEqual(expected);

  await app.advanceTime(10 * MINUTE_MS);
  await app.pressButton('Minimise');
  await expect(app.getByRole('button', 'Return to session')).toContainText(/1[234]:\d\d.?$/);
  await expect.poll(() => recordTimerTicks(getTimer(app)), { timeout: 30_000 }).toEqual(expected);

  await app.pressPanelButton('Set back 1 h');
  await expect(app.getByText(/Ends at 11:2\d/)).toBeVisible();
  await expect(getTimer(app)).toHaveText(/^1[234]:\d\d$/);
});

test('double taps and links start one session, and an early end asks first', async ({ app }) => {
  await launchAtSetup(app);
  await app.openLink('/session');
  await app.pressButton('Close');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
  await app.openLink('/books/emma/session');
  await expect(app.getByText('Move this book to Reading to start a session.')).toBeVisible();
  await app.pressButton('Close');

  await app.openLink('/books/middlemarch/session');
  await enableBlocking(app);
  await app.getByRole('button', 'Start reading').dblclick();
  await expect(app.getByText('3 apps blocked')).toBeVisible();
  await app.openLink('/books/dune/session');
  await expect(app.getByRole('heading', 'One session at a time')).toBeVisible();
  await app.pressButton('Return to session');
  await app.pressButton('End');
  await app.pressButton('Keep reading');
  expect(await app.runSql('select book_id, state from sessions')).toEqual([
    ['middlemarch', 'running'],
  ]);

  await app.pressButton('Minimise');
  const tab = await app.screen.getByLabel('Stats', { exact: true }).boundingBox();
  const bar = await app.getByRole('button', 'Return to session').boundingBox();
  expect(tab.y + tab.height).toBeLessThanOrEqual(bar.y + 1);

  await test.step('the second tap of a double tap on the bar cannot reach a control', async () => {
    expect(await app.getByRole('button', 'Return to session').evaluate(clickAndHitTestEnd)).toBe(
      false,
    );
  });

  await app.openLink('/settings');
  await app.pressButton(/^Unblock apps now/);
  await app.pressButton('End session');
  await expect(getLogSheet(app)).toContainText('Your apps are unlocked');
  await expect(app.panel).toContainText('Blocked: nothing');
});
