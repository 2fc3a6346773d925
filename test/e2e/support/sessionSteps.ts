import { expect } from '@playwright/test';

const DEFAULT_APP_NAMES = ['Social', 'Videos', 'Chat'];

const pressPhoneButton = (app, name) =>
  app.phone.getByRole('button', { name, exact: true }).click();

/** On Session Setup, turns blocking on for the first time and answers the system prompt. */
export async function answerAuthorizationPrompt(app, { isAllowed }) {
  await app.getByRole('switch', /^Block apps/).click();
  await app.pressButton('Continue');
  await pressPhoneButton(app, isAllowed ? 'Allow' : 'Don’t allow');
}

/** Selects `appNames` in the open app picker and confirms. */
export async function pickApps(app, appNames = DEFAULT_APP_NAMES) {
  const picker = app.phone.getByRole('dialog', { name: 'Choose apps' });
  for (const name of appNames) await picker.getByRole('checkbox', { name, exact: true }).check();
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** On Session Setup, turns blocking on for the first time and picks Social, Videos and Chat. */
export async function enableBlocking(app) {
  await answerAuthorizationPrompt(app, { isAllowed: true });
  await pickApps(app);
  await expect(app.getByText('3 apps selected')).toBeVisible();
}

export async function selectOneMinute(app) {
  await app.getByRole('radio', '10 minutes').click();
  await app.pressButton('Shorter');
  await app.pressButton('Shorter');
  await expect(app.getByRole('button', 'Shorter')).toBeDisabled();
}

/** Presses the start button of Session Setup and waits for Active Session. */
export async function startSession(app) {
  await app.pressButton(/^Start (reading|listening)$/);
  await expect(app.getByRole('button', 'Pause')).toBeVisible();
}

/** On the home screen, opens `appName`, expects `state` ('blocked' or 'open') and closes it. */
export async function expectAppState(app, appName, state) {
  await pressPhoneButton(app, appName);
  await expect(app.phone.getByRole('heading', { name: `${appName} is ${state}` })).toBeVisible();
  await pressPhoneButton(app, 'Close');
}

export const getTimer = (app) => app.screen.getByRole('timer');

export const getLogSheet = (app) =>
  app.screen.getByRole('dialog', { name: /^You (read|listened) for/ });

/** Saves `page` in the log sheet of a session that has ended. */
export async function logPage(app, page) {
  await getLogSheet(app).getByRole('textbox', { name: 'Page reached' }).fill(String(page));
  await app.pressButton('Save progress');
  await expect(getLogSheet(app)).toBeHidden();
}
