import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('Escape and Back close an animated sheet, and a second tab waits for the first', async ({
  app,
  context,
}) => {
  const sheet = app.getByRole('dialog', 'Appearance');
  async function openSheet() {
    await app.pressButton(/^Appearance/);
    const scrim = sheet.locator('> div').first();
    await expect(scrim).toHaveCSS('opacity', '1');
  }
  await app.launchApp();
  await app.pressButton('Settings');

  await openSheet();
  await app.page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();

  await openSheet();
  await app.page.goBack();
  await expect(sheet).toBeHidden();
  await expect(app.getByRole('heading', 'Library')).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto(app.page.url());
  await expect(secondTab.locator('.other-tab-notice')).toHaveCSS('opacity', '1');
  await app.page.close();
  await expect(secondTab.getByRole('button', { name: 'Add your first book' })).toBeVisible();
});
