import { PRO_MONTHLY_ANSWER_LIMIT } from '@hushleaf/contract/answers';
import { colord } from 'colord';
import sharp from 'sharp';
import { darkColors, lightColors } from '@/theme/colors';
import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboardingSteps';
import { pressStoreButton, subscribeFromPaywall } from './support/proSteps';

const SUBSCRIPTION_PATH = '/settings/subscription';

/** The dev store dates purchases by the real clock, so the phone's clock must agree with it. */
const launchApp = (app, options) => app.launchApp({ ...options, now: Date.now() });

async function launchAndSubscribe(app) {
  await launchApp(app, { path: SUBSCRIPTION_PATH });
  await app.pressButton('See Pro plans');
  await subscribeFromPaywall(app);
}

async function setStoreOption(app, name, isChecked) {
  const checkbox = app.panel.getByRole('checkbox', { name });
  await checkbox.click();
  await expect(checkbox).toBeChecked({ checked: isChecked });
}

const getAnonymousId = (app) =>
  app.page.evaluate(() => globalThis.hushleaf.device.secureStorage.getItem('anonymousId'));

test('a trial, both plan switches and a cancellation', async ({ app }) => {
  await launchApp(app, { path: '/settings' });
  await app.pressButton(/^Hushleaf Pro/);
  await app.getByRole('radio', /^Yearly £1\.67 a month · Save 44% £19\.99$/).click();
  await expect(app.getByText(/^£19\.99 a year\. Renews until you cancel\.$/)).toBeVisible();
  await app.pressButton('Subscribe');
  await pressStoreButton(app, 'Cancel');
  await expect(app.getByText('You haven’t been charged')).toBeVisible();
  await app.pressButton('Terms');
  await expect(app.getByText('renews automatically')).toBeVisible();
  await app.pressButton('Done');
  await app.pressButton('Privacy');
  await expect(app.getByRole('heading', 'Privacy')).toBeVisible();
  await app.pressButton('Back');

  await app.getByRole('radio', /^Monthly/).click();
  await expect(app.getByText('7 days free, then £2.99 a month.')).toBeVisible();
  await subscribeFromPaywall(app);
  await app.pressButton(/^Hushleaf Pro Monthly · Free trial until \d/);

  await app.pressButton('Switch to yearly £19.99 a year');
  await pressStoreButton(app, 'Confirm');
  await expect(app.getByText(/^Switches to yearly on \d/)).toBeVisible();
  await app.pressPanelButton('Renew');
  await expect(app.getByRole('heading', 'Yearly plan')).toBeVisible();
  await expect(app.getByText(/^Renews on \d/)).toBeVisible();

  await app.pressButton('Switch to monthly £2.99 a month');
  await pressStoreButton(app, 'Confirm');
  await expect(app.getByText(/^Switches to monthly on \d/)).toBeVisible();
  await expect(app.getByRole('button', /^Stay on yearly/)).toBeEnabled();
  await app.pressPanelButton('Renew');
  await expect(app.getByRole('heading', 'Monthly plan')).toBeVisible();

  await app.pressButton(/^Manage subscription/);
  await pressStoreButton(app, 'Cancel subscription');
  await pressStoreButton(app, 'Done');
  await expect(app.getByText(/^Ends on \d/)).toBeVisible();
});

test('a new phone restores the subscription under its own anonymous ID', async ({ app }) => {
  app.allowConsoleError(/503/);
  await launchAndSubscribe(app);
  const firstId = await getAnonymousId(app);

  await app.pressReloadingButton('Switch to a new phone');
  await completeOnboarding(app);
  await app.openLink(SUBSCRIPTION_PATH);
  await expect(app.getByRole('heading', 'Monthly plan')).toBeVisible();
  expect(await getAnonymousId(app)).not.toBe(firstId);
  const usage = await app.page.evaluate(() => globalThis.hushleaf.device.api.getAnswerUsage());
  expect(usage.limit).toBe(PRO_MONTHLY_ANSWER_LIMIT);

  // With the store offline at launch, only the button can restore.
  await setStoreOption(app, 'Store offline', true);
  await app.pressReloadingButton('Switch to a new phone');
  await completeOnboarding(app);
  await app.openLink('/pro');
  await app.pressButton('Restore purchases');
  await expect(app.getByText('The store can’t be reached')).toHaveCount(2);
  await setStoreOption(app, 'Store offline', false);
  await app.pressButton('Restore purchases');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
  await app.openLink('/pro');
  await expect(app.getByRole('heading', 'Monthly plan')).toBeVisible();
});

test('a background is tried for free, hidden on expiry and back on renewal', async ({ app }) => {
  const builder = createLibraryBuilder();
  builder.addBook({ title: 'Middlemarch' });
  await launchApp(app, { records: builder.records, path: '/settings/background' });
  const backgroundImage = app.screen.getByTestId('shelf-background').locator('img');

  await app.getByRole('radio', 'Aurora').click();
  await expect(app.getByRole('img', 'Preview: Aurora')).toContainText('Middlemarch');
  await app.pressButton('Unlock with Pro');
  await subscribeFromPaywall(app);
  await app.pressButton('Use this background');
  await expect(backgroundImage).toHaveAttribute('src', /aurora/);
  const tabBar = app.screen.getByRole('tablist').locator('..');
  const expectTabBarColors = (colors) =>
    expect(tabBar).toHaveCSS('background-color', colord(colors.background).toRgbString());
  await expectTabBarColors(darkColors);

  await app.pressPanelButton('Expire');
  await expect(backgroundImage).toHaveCount(0);
  await expectTabBarColors(lightColors);
  await app.openLink('/pro');
  await expect(app.getByRole('radio', 'Monthly Billed every month £2.99')).toBeChecked();
  await expect(app.getByRole('button', 'Subscribe')).toBeVisible();
  await app.pressPanelButton('Renew');
  await expect(backgroundImage).toBeVisible();

  await app.openLink('/settings/background');
  const create = { width: 3_000, height: 1_000, channels: 3, background: 'white' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await app.chooseFile(app.getByRole('radio', 'Your photo'), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(app.getByRole('img', 'Preview: Your photo')).toBeVisible();
  await app.pressButton('Use this background');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
  await app.reloadApp();
  await expect(backgroundImage).toHaveJSProperty('naturalWidth', 2_400);
});

test('outages keep the last known entitlement and lose no purchase', async ({ app }) => {
  app.allowConsoleError(/503/);
  await launchApp(app);
  await setStoreOption(app, 'Store offline', true);
  await app.openLink('/pro');
  await expect(app.getByText('The store can’t be reached')).toBeVisible();
  await setStoreOption(app, 'Store offline', false);
  await app.pressButton('Try again');

  await app.setNetwork('serverDown');
  await app.getByRole('radio', /^Yearly/).click();
  await app.pressButton('Subscribe');
  await pressStoreButton(app, 'Confirm');
  await expect(app.getByText('Your purchase is safe with the store')).toBeVisible();
  await expect(app.panel.getByText('(unfinished)')).toBeVisible();

  await app.killApp();
  await app.setNetwork('wifi');
  await app.reopenApp();
  await expect(app.panel.getByText('(unfinished)')).toBeHidden();
  await app.openLink(SUBSCRIPTION_PATH);
  await expect(app.getByRole('heading', 'Yearly plan')).toBeVisible();

  await app.setNetwork('serverDown');
  await setStoreOption(app, 'Store offline', true);
  await app.pressPanelButton('Expire');
  await expect(app.panel.getByText('Pro yearly: expired')).toBeVisible();
  await app.reloadApp();
  await app.pressButton('Restore purchases');
  await expect(app.getByText('The store can’t be reached')).toBeVisible();
  await expect(app.getByRole('heading', 'Yearly plan')).toBeVisible();

  await setStoreOption(app, 'Store offline', false);
  await app.setNetwork('wifi');
  await expect(app.getByText('You’re on the free plan')).toBeVisible();
});

test('a pending purchase grants Pro on approval, and a refund ends it', async ({ app }) => {
  await launchApp(app, { path: SUBSCRIPTION_PATH });
  await setStoreOption(app, 'Leave purchases pending', true);
  await app.pressButton('See Pro plans');
  await app.pressButton('Start free trial');
  await pressStoreButton(app, 'Confirm');
  await expect(app.getByText(/^Waiting for approval$/)).toBeVisible();
  await app.pressPanelButton('Approve');
  await expect(app.getByRole('heading', 'Monthly plan')).toBeVisible();
  await app.pressPanelButton('Refund');
  await expect(app.getByText('You’re on the free plan')).toBeVisible();
});
