import { expect } from '@playwright/test';

/** Presses a button of the store's purchase or management sheet. */
export function pressStoreButton(app, name) {
  return app.phone
    .getByRole('dialog', { name: /^(Confirm (subscription|plan change)|Store subscriptions)$/ })
    .getByRole('button', { name, exact: true })
    .click();
}

/** Buys the selected plan on the open paywall, and waits until the paywall has closed. */
export async function subscribeFromPaywall(app) {
  await app.pressButton(/^(Start free trial|Subscribe)$/);
  await pressStoreButton(app, 'Confirm');
  await expect(app.getByText('Books, sessions, blocking and backup stay free.')).toHaveCount(0);
}
