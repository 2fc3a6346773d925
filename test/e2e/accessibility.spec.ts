import { source as axeSource } from 'axe-core';
import { TOURS } from './support/accessibilityTours';
import { expect, test } from './support/fixtures';
import { getRouteName, getRoutePath, ROUTE_NAMES } from './support/routes';
import { installSettling, waitUntilSettled } from './support/settling';

// axe measures no contrast below the fold, so the phone is made tall enough for whole screens.
test.use({ viewport: { width: 800, height: 1_800 } });

async function listViolations(page) {
  const violations = await page.evaluate(async () => {
    const results = await globalThis.axe.run('[data-testid=app]', { resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        return `${id}: ${element} ${failureSummary.replace(/\s+/g, ' ')}`;
      }),
    );
}

function createAuditor(app) {
  const { page, getByRole } = app;
  const colorSchemes = ['light', 'dark'];

  /** Runs axe on the visible screen or sheet in both themes. */
  async function auditView(name) {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      expect.soft(await listViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
    colorSchemes.reverse();
  }

  async function pressControl(name) {
    await waitUntilSettled(page);
    const control = getByRole('button', name)
      .or(getByRole('radio', name))
      .or(getByRole('switch', name));
    await control.first().click();
  }

  /** Presses each control in turn and audits what it shows. */
  async function auditAfter(...names) {
    for (const name of names) {
      await pressControl(name);
      await auditView(`${getRouteName(page)} after ${name}`);
    }
  }

  async function closeSheet() {
    await waitUntilSettled(page);
    await getByRole('button', 'Close sheet').click({ position: { x: 100, y: 50 } });
  }

  return { app, auditView, auditAfter, pressControl, closeSheet };
}

test('the accessibility tours cover every route', () => {
  const coveredRoutes = TOURS.flatMap(({ routes }) => Object.keys(routes));
  expect(new Set(coveredRoutes)).toEqual(new Set(ROUTE_NAMES));
});

for (const { title, launchOptions, params, routes } of TOURS) {
  test(`axe finds no serious or critical violation in ${title}`, async ({ app }) => {
    test.slow();
    await installSettling(app.page);
    await app.page.addInitScript(axeSource);
    await app.launchApp(launchOptions);
    await app.page.addStyleTag({ content: '.phone { height: calc(100vh - 32px) }' });
    const auditor = createAuditor(app);
    for (const [routeName, auditStates] of Object.entries(routes)) {
      await app.openLink('/');
      await app.openLink(getRoutePath(routeName, params));
      await auditor.auditView(routeName);
      await expect.poll(() => getRouteName(app.page)).toBe(routeName);
      await auditStates?.(auditor);
    }
  });
}
