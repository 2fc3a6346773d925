import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { installFaultDetector } from './support/faultDetector';
import { expect, test } from './support/fixtures';
import { completeOnboarding } from './support/onboardingSteps';
import { getRoutePath, ROUTE_NAMES } from './support/routes';
import { installSettling, waitUntilSettled } from './support/settling';

const MALFORMED_PATHS = [
  '/nowhere',
  '/welcome',
  '/books/%E0%A4%A',
  '/books?shelf=attic',
  '/notes?bookId=emma&bookId=dune',
  '/add/manual?title',
  '/stats/books?year=soon',
  '/stats/share/0000',
  '/settings/restore/disk',
];

async function launchApp(app, options = {}) {
  const builder = createLibraryBuilder();
  builder.addBook({ id: 'emma', title: 'Emma' });
  builder.addBook({ id: 'dune', title: 'Dune' });
  await installFaultDetector(app.page);
  await installSettling(app.page);
  await app.launchApp({ records: builder.records, ...options });
}

async function launchByLink(app, path) {
  await app.killApp();
  await app.openLink(path);
}

test('a link to another book shows that book and keeps unsaved input', async ({ app }) => {
  await launchApp(app, { path: '/books/emma/edit' });
  const titleField = app.getByRole('textbox', 'Title');
  await titleField.fill('Emma, annotated');
  await app.openLink('/books/dune/edit');
  await expect(titleField).toHaveValue('Dune');
  await app.openLink('/books/emma/edit');
  await expect(titleField).toHaveValue('Emma, annotated');
  await app.openLink('/');
  await app.pressButton('Discard');

  await app.openLink('/books/emma');
  await app.pressButton('Edit tags');
  const sheet = app.screen.getByRole('dialog');
  await sheet.getByRole('textbox').fill('regency');
  await waitUntilSettled(app.page);
  await app.openLink('/books/dune');
  await waitUntilSettled(app.page);
  await expect(app.page).toHaveURL(/\/books\/emma$/);

  await sheet.getByRole('textbox').clear();
  await waitUntilSettled(app.page);
  await app.openLink('/books/dune');
  await expect(app.getByRole('heading', 'Dune')).toBeVisible();
  await expect(sheet).toHaveCount(0);
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Emma')).toBeVisible();
});

test('a link to a deleted record says so, and a malformed link is ignored', async ({ app }) => {
  await launchApp(app);
  const params = { bookId: 'deleted', readId: 'deleted' };
  const paths = ROUTE_NAMES.map((name) => getRoutePath(name, params));
  for (const path of [
    ...paths.filter((routePath) => routePath.includes('deleted')),
    '/notes?bookId=deleted',
    '/ask?bookId=deleted',
  ]) {
    await app.openLink(path);
    await expect(app.getByText(/is no longer in your library/), path).toBeVisible();
    await app.pressButton(/^(Back|Close)$/);
    await expect(app.getByRole('heading', 'Library')).toBeVisible();
  }

  await app.openLink('/books/emma');
  for (const path of MALFORMED_PATHS) await app.openLink(path);
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
});

test('a link that launches the app leaves a way back and cannot skip onboarding', async ({
  app,
}) => {
  await launchApp(app, { isOnboardingDone: false });
  await launchByLink(app, '/settings/privacy');
  await expect(app.getByRole('button', 'Skip')).toBeVisible();
  await app.openLink('/books/emma');
  await completeOnboarding(app);

  await launchByLink(app, '/books');
  await expect(app.getByText('Dune').first()).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();

  await launchByLink(app, '/books/%E0%A4%A');
  await expect(app.getByRole('heading', 'Library')).toBeVisible();
});
