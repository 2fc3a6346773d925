import { findInvariantViolations } from '../support/invariants';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboardingSteps';
import { tapRating } from './support/rating';
import {
  enableBlocking,
  expectAppState,
  getTimer,
  logPage,
  selectOneMinute,
  startSession,
} from './support/sessionSteps';

async function finishBook(app, stars) {
  await app.getByRole('radio', 'Finished').click();
  await tapRating(app.screen.getByRole('dialog').getByRole('slider'), stars);
  await app.pressButton('Save');
  await expect(app.getByRole('radio', 'Finished')).toBeChecked();
}

test('a newcomer adds a book, reads with apps blocked, rates it and reads it again', async ({
  app,
}) => {
  await app.launchApp({ isOnboardingDone: false });
  await completeOnboarding(app);

  await app.pressButton('Add your first book');
  await app.screen.getByRole('searchbox').fill('middlemarch');
  await app.pressButton(/^Middlemarch George Eliot .*Add$/);
  await app.getByRole('radio', 'Reading').click();
  await app.pressButton('Add to Reading');
  await expect(app.getByRole('button', 'Middlemarch, Eliot')).toBeVisible();

  await app.pressButton('Start a session with Middlemarch');
  await enableBlocking(app);
  await selectOneMinute(app);
  await startSession(app);
  await expect(getTimer(app)).toContainText(/1:00|0:\d\d/);
  await expect(app.getByText('3 apps blocked')).toBeVisible();

  await app.killApp();
  await expectAppState(app, 'Social', 'blocked');
  await app.pressPanelButton('+1 min');
  await expectAppState(app, 'Social', 'open');

  await app.reopenApp();
  await logPage(app, 12);
  await app.pressButton('Middlemarch, Eliot');
  await expect(app.getByRole('button', /^Page 12 of 880/)).toBeVisible();
  await finishBook(app, 4.5);
  await app.pressButton('Read again');
  await app.pressButton('Start reading');
  await expect(app.getByRole('radio', 'Reading')).toBeChecked();
  await finishBook(app, 5);

  await app.reloadApp();
  const reads = app.getByRole('list', 'Reads').getByRole('listitem');
  await expect(reads).toHaveText([/Second read/, /First read/]);
  await expect(reads.first().getByRole('img')).toHaveAccessibleName('5 stars');
  await expect(reads.last().getByRole('img')).toHaveAccessibleName('4.5 stars');
  expect(await findInvariantViolations(app.runSql)).toEqual([]);
});
