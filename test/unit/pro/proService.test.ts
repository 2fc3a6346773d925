import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { hasProAccess, updateEntitlement } from '@/db/repositories/entitlementRepository';
import { DAY_MS } from '@/domain/localDate';
import { getYearlySavingPercent } from '@/domain/pro/pricing';
import { appSettings } from '@/domain/settings';
import { BillingError } from '@/platform/billing';
import { launchServices } from '@/services/launchServices';
import { darkColors, lightColors } from '@/theme/colors';
import { scrimOpacities } from '@/theme/proColors';
import { createTemporaryDatabase } from '../../../dev/server/databaseAdministration';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createTestApp } from '../../support/testApp';

extend([a11yPlugin]);

const POLL_OPTIONS = { timeout: 60_000 };
const FOREIGN_PURCHASE = { id: 'foreign', receipt: 'from-another-store', isFinished: false };

let serverDatabase, server;

beforeAll(async () => {
  serverDatabase = await createTemporaryDatabase();
  server = await startDevServer({ databaseUrl: serverDatabase.databaseUrl, port: 0 });
});
afterAll(() => server.close().then(serverDatabase.drop));

/** Launches an app whose reader answers every store sheet with `isConfirmed`. */
async function createProApp({ isConfirmed = true, ...overrides } = {}) {
  const app = await createTestApp({ apiUrl: server.url, ...overrides });
  const { api, billing, network } = app.device;
  billing.sheetState.subscribe(({ sheet }) => sheet && billing.closeSheet(isConfirmed));
  const spies = Object.keys(api).map((name) => vi.spyOn(api, name));
  return {
    ...app,
    billing,
    pro: app.services.pro,
    hasProAccess: () => app.database.read(hasProAccess),
    isPurchaseFinished: () => billing.state.getState().account.purchase.isFinished,
    getRequestCount: () => spies.flatMap((spy) => spy.mock.calls).length,
    setNetwork: (mode) => network.state.setState({ mode }),
  };
}

async function createSubscribedApp(overrides?) {
  const app = await createProApp(overrides);
  await app.pro.purchasePlan('monthly');
  return app;
}

describe('privacy', () => {
  test('a reader with no subscription or purchase causes no request', async () => {
    const { pro, getRequestCount } = await createProApp({ isConfirmed: false });
    await pro.loadOffer();
    await pro.refreshEntitlement();
    await pro.refreshEntitlement({ isForced: true });
    expect(await pro.purchasePlan('yearly')).toBe('cancelled');
    await expect(pro.restorePurchases()).rejects.toMatchObject({ code: 'notSubscribed' });
    expect(getRequestCount()).toBe(0);
  });

  test('requests stop once a subscription has lapsed', async () => {
    const app = await createSubscribedApp();
    await app.billing.controlStore({ operation: 'expire' });
    await app.pro.refreshEntitlement();
    expect(await app.hasProAccess()).toBe(false);
    const requestCount = app.getRequestCount();
    await app.pro.refreshEntitlement();
    expect(app.getRequestCount()).toBe(requestCount);
  });

  test('with consent, a purchase is reported once and a renewal is not', async () => {
    const { pro, billing, services, device } = await createProApp();
    await services.settings.setValue(appSettings.analyticsConsent, 'yes');
    await pro.purchasePlan('yearly');
    await billing.controlStore({ operation: 'renew' });
    await pro.refreshEntitlement();
    expect(device.api.sendEvent.mock.calls).toEqual([
      [{ name: 'subscriptionStarted', plan: 'yearly' }],
    ]);
  });
});

describe('purchases', () => {
  test.each(['serverDown', 'rateLimited'])(
    'a purchase made during %s stays unfinished and is granted at the next launch',
    async (mode) => {
      const app = await createProApp();
      app.setNetwork(mode);
      await expect(app.pro.purchasePlan('yearly')).rejects.toMatchObject({
        code: 'purchaseUnconfirmed',
      });
      await app.pro.refreshEntitlement();
      expect([await app.hasProAccess(), app.isPurchaseFinished()]).toEqual([false, false]);

      app.setNetwork('wifi');
      const { pro } = await launchServices(app.device);
      expect((await pro.getEntitlement()).hasUnconfirmedPurchase).toBe(true);
      await pro.refreshEntitlement();
      expect(await pro.getEntitlement()).toMatchObject({
        isPro: true,
        plan: 'yearly',
        hasUnconfirmedPurchase: false,
      });
      expect(app.isPurchaseFinished()).toBe(true);
    },
  );

  test('the answer is stored before finishing, and a failed finish is retried', async () => {
    const app = await createProApp();
    let hadAccessAtFinish;
    vi.spyOn(app.billing, 'finishPurchase').mockImplementationOnce(async () => {
      hadAccessAtFinish = await app.hasProAccess();
      throw new BillingError('storeUnreachable');
    });
    expect(await app.pro.purchasePlan('monthly')).toBe('purchased');
    expect([hadAccessAtFinish, app.isPurchaseFinished()]).toEqual([true, false]);
    await app.pro.refreshEntitlement();
    expect(app.isPurchaseFinished()).toBe(true);
  });

  test('a rejected receipt grants nothing and is not finished', async () => {
    const { pro, billing } = await createProApp();
    vi.spyOn(billing, 'finishPurchase');
    billing.purchasePlan = async () => ({ outcome: 'purchased', purchase: FOREIGN_PURCHASE });
    await expect(pro.purchasePlan('monthly')).rejects.toMatchObject({ code: 'receiptInvalid' });
    expect(await pro.getEntitlement()).toMatchObject({
      isPro: false,
      hasUnconfirmedPurchase: false,
    });
    expect(billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('a rejected receipt hides neither a valid purchase nor its expiry', async () => {
    const app = await createProApp();
    const { getStatus } = app.billing;
    app.billing.getStatus = async () => ({
      purchases: [FOREIGN_PURCHASE, ...(await getStatus()).purchases],
    });
    await app.billing.purchasePlan('monthly');
    await app.pro.refreshEntitlement();
    expect(await app.hasProAccess()).toBe(true);
    await app.billing.controlStore({ operation: 'expire' });
    await app.pro.refreshEntitlement();
    expect(await app.hasProAccess()).toBe(false);
  });

  test('an approval grants Pro and a refund ends it, with no refresh', async () => {
    const app = await createProApp();
    onTestFinished(app.pro.observePurchases());
    await app.billing.controlStore({ operation: 'setRequiresApproval', requiresApproval: true });
    expect(await app.pro.purchasePlan('monthly')).toBe('pending');
    expect(app.getRequestCount()).toBe(0);
    await app.billing.controlStore({ operation: 'approve' });
    await expect.poll(app.isPurchaseFinished, POLL_OPTIONS).toBe(true);
    expect(await app.hasProAccess()).toBe(true);
    await app.billing.controlStore({ operation: 'refund' });
    await expect.poll(app.hasProAccess, POLL_OPTIONS).toBe(false);
  });

  test('without a server address the store is unreachable', async () => {
    const { services } = await createTestApp();
    await expect(services.pro.loadOffer()).rejects.toMatchObject({ code: 'storeUnreachable' });
  });
});

describe('entitlement', () => {
  test('the last known entitlement outlasts its expiry date during an outage', async () => {
    const app = await createSubscribedApp({ now: Date.now() });
    const expected = await app.pro.getEntitlement();
    await app.billing.controlStore({ operation: 'expire' });
    await app.billing.controlStore({ operation: 'setOffline', isOffline: true });
    app.device.clock.advanceTime(90 * DAY_MS);
    for (const mode of ['offline', 'serverDown', 'wifi']) {
      app.setNetwork(mode);
      await app.pro.refreshEntitlement({ isForced: true });
      expect(await app.pro.getEntitlement()).toEqual(expected);
    }
    await app.billing.controlStore({ operation: 'setOffline', isOffline: false });
    await app.pro.refreshEntitlement();
    expect(await app.hasProAccess()).toBe(false);
  });

  test('a database moved to a new phone keeps Pro under the new anonymous ID', async () => {
    const app = await createSubscribedApp();
    await app.device.secureStorage.setItem('anonymousId', app.device.createId());
    expect((await app.device.api.getSubscription()).isPro).toBe(false);
    const onWrite = vi.fn();
    app.database.subscribe(onWrite);
    await app.pro.refreshEntitlement();
    expect((await app.device.api.getSubscription()).isPro).toBe(true);
    expect(onWrite).not.toHaveBeenCalled();
  });
});

describe('backgrounds', () => {
  const photo = { name: 'photo', uri: 'data:image/jpeg;base64,AQID' };
  const photos = { editPhoto: async (uri) => ({ uri }) };

  test('a free reader can save only the plain background, and leaves no file', async () => {
    const { pro, device } = await createProApp({ photos });
    for (const background of [{ name: 'forest' }, photo]) {
      await expect(pro.saveBackground(background)).rejects.toMatchObject({
        code: 'backgroundRequiresPro',
      });
    }
    await pro.saveBackground({ name: 'none' });
    expect(await device.files.listFiles('media')).toEqual([]);
  });

  test('a photo outlasts a lapse and a failed replacement, and is deleted when replaced', async () => {
    const { pro, device, database } = await createSubscribedApp({ photos });
    await pro.saveBackground(photo);
    await pro.saveBackground(photo);
    await expect(pro.saveBackground({ name: 'photo', uri: 'missing' })).rejects.toMatchObject({
      code: 'backgroundPhotoFailed',
    });
    await database.write((executor) => updateEntitlement(executor, { isPro: false }));
    expect((await pro.getChosenBackground()).name).toBe('photo');
    expect(await device.files.listFiles('media')).toHaveLength(1);
    await pro.saveBackground({ name: 'none' });
    expect(await device.files.listFiles('media')).toEqual([]);
  });

  test('an unknown picture name is read as the plain background', async () => {
    const { services } = await createTestApp();
    await services.settings.setValue(appSettings.background, 'retiredPicture');
    expect(await services.pro.getChosenBackground()).toEqual({ name: 'none' });
  });

  test.each([
    ['header', 'text'],
    ['plate', 'text'],
    ['plate', 'mutedText'],
    ['plate', 'accentText'],
  ])('the %s scrim keeps %s legible on black and on white', (scrim, textColor) => {
    const opacity = scrimOpacities[scrim];
    for (const colors of [lightColors, darkColors]) {
      for (const photoLevel of [0, 255]) {
        const level = colord(colors.background).toRgb().r * opacity + photoLevel * (1 - opacity);
        const composite = colord({ r: level, g: level, b: level });
        expect(composite.contrast(colors[textColor])).toBeGreaterThanOrEqual(4.5);
      }
    }
  });
});

test.each([
  [2.99, 19.99, 44],
  [4.35, 26.1, 50],
  [400, 4_800, 0],
  [1, 15, 0],
  [0, 15, 0],
])('%d a month or %d a year saves %d percent', (monthlyAmount, yearlyAmount, expected) => {
  expect(getYearlySavingPercent(monthlyAmount, yearlyAmount)).toBe(expected);
});
