import { createLibraryBuilder } from '../../dev/sample/libraryBuilder';
import { expect, test } from './support/fixtures';

/** A browser has no on-screen keyboard, so a shorter window shortens the scroll view instead. */
async function expectVisibleAfterResize(input, height) {
  await input.click();
  const page = input.page();
  await page.setViewportSize({ width: page.viewportSize().width, height });
  await expect(input).toBeInViewport({ ratio: 0.99 });
}

test('a screen scrolls to the focused field when it becomes shorter', async ({ app }) => {
  await app.launchApp();
  await app.openLink('/add/manual');
  await expectVisibleAfterResize(app.screen.getByRole('textbox', { name: /ISBN/ }), 380);
});

test('a sheet scrolls to the focused field when it becomes shorter', async ({ app }) => {
  const builder = createLibraryBuilder();
  const book = builder.addBook({ title: 'Passing', shelf: 'reading', pageCount: 100 });
  const read = builder.addRead(book, { status: 'active', startedAt: '2026-06-10' });
  builder.addSession(read, { date: '2026-06-14', minutes: 25, isLogPending: true });
  await app.launchApp({ records: builder.records });
  await expectVisibleAfterResize(app.getByRole('textbox', 'Page reached'), 220);
});
