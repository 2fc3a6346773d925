import { crc32 } from 'node:zlib';
import { appSettings } from '@/domain/settings';
import { createTestApp } from '../../support/testApp';

const NON_LIBRARY_TABLES = ['settings', 'library_revision', 'undo_records'];

/** `createTestApp`, holding `library` and with helpers for backups. */
export async function createBackupTestApp(library?, options?) {
  const app = await createTestApp(options);
  const { device, services, runSql } = app;
  const { backup, settings } = services;
  if (library) {
    await app.seedLibrary(library.records);
    await settings.setValue(appSettings.background, library.background ?? null);
    for (const [path, bytes] of Object.entries(library.media ?? {})) {
      await device.files.writeBytes(path, bytes);
    }
  }

  const prepareText = (text) =>
    backup.prepareRestore({ kind: 'file', uri: URL.createObjectURL(new Blob([text])) });

  return {
    ...app,
    backup,
    prepareText,
    restoreText: async (text) => backup.applyRestore(await prepareText(text)),
    listLocalPaths: () =>
      [...device.files.blobs.keys()].filter((path) => !path.startsWith('account:')).sort(),

    async exportText() {
      await backup.exportBackup();
      return device.sharing.state.getState().lastItem.blob.text();
    },

    /** Reads every column of every table, derived ones too, and each media file that they name. */
    async dumpLibrary() {
      const tables = {};
      for (const [name] of await runSql("select name from sqlite_schema where type = 'table'")) {
        if (NON_LIBRARY_TABLES.includes(name)) continue;
        tables[name] = (await runSql(`select * from ${name}`))
          .map((row) => JSON.stringify(row))
          .sort();
      }
      const background = await settings.getValue(appSettings.background);
      const media = {};
      for (const path of JSON.stringify([tables, background]).match(/media\/[\w.-]+/g) ?? []) {
        media[path] =
          (await device.files.getSize(path)) === null
            ? null
            : Buffer.from(await device.files.readBytes(path)).toString('base64');
      }
      return { tables, background, media };
    },
  };
}

/** Writes `document` as docs/backup-format.md specifies, independently of the app's encoder. */
export function formatBackup({ checksum: _checksum, ...document }) {
  const entries = Object.entries(document);
  const header = Object.fromEntries(entries.filter(([, value]) => !Array.isArray(value)));
  const sections = entries
    .filter(([, value]) => Array.isArray(value))
    .map(([name, records]) => {
      const lines = records.map((record) => `\n${JSON.stringify(record)}`);
      return `"${name}":[${lines.join(',')}\n],\n`;
    });
  const body = `${JSON.stringify(header).slice(0, -1)},\n${sections.join('')}`;
  return `${body}"checksum":"${crc32(body).toString(16).padStart(8, '0')}"}\n`;
}
