import { readFileSync } from 'node:fs';

/** Exports a full backup from Settings and returns its bytes. */
export async function exportBackup(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(/^Export a full backup/),
  ]);
  return readFileSync(await download.path());
}

/** Picks a file with the content `buffer` on the Restore screen. */
export async function chooseBackupFile(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose a backup file'),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

/** Uploads the library from Settings and returns to the Library. */
export async function backUpNow(app) {
  await app.openLink('/settings');
  await app.pressButton('Back up now');
  await app.getByText(/^Backed up to/).waitFor();
  await app.openLink('/');
}
