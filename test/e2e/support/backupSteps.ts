import { readFileSync } from 'node:fs';

/** Exports a full backup from Settings and returns its bytes. */
export async function exportBackup(app) {
  const download = await app.downloadFile(/^Export a full backup/);
  return readFileSync(await download.path());
}

/** Picks a file with the content `buffer` on the Restore screen. */
export async function chooseBackupFile(app, buffer) {
  await app.chooseFile(app.getByRole('button', 'Choose a backup file'), {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
}

/** Uploads the library from Settings and returns to the Library. */
export async function backUpNow(app) {
  await app.openLink('/settings');
  await app.pressButton('Back up now');
  await app.getByText(/^Backed up to/).waitFor();
  await app.openLink('/');
}
