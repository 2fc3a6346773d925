import { openNodeConnection } from '../../../dev/node/sqlite';
import { createBackupTestApp } from './backupTestApp';

const FILE_WRITE_METHODS = ['writeBytes', 'openWriter', 'copyFromUri', 'moveFile', 'deleteFile'];

/**
 * Runs `operation` once for each write that it makes to a file, the database or the cloud, and
 * interrupts it at that write. With 'failure' the write rejects; with 'kill' neither it nor any
 * later write completes. `verifyApp` receives the relaunched app and the operation's outcome.
 * @returns The number of writes.
 */
export async function interruptEachWrite(mode, { library, prepareApp, operation, verifyApp }) {
  for (let faultIndex = 0; ; faultIndex++) {
    const connection = openNodeConnection();
    const firstApp = await createBackupTestApp(library, { connection });
    await prepareApp?.(firstApp);
    const { openDatabase: _openDatabase, ...device } = firstApp.device;

    let writeCount = 0;
    let reportKill;
    const killed = new Promise((resolve) => (reportKill = () => resolve('killed')));
    async function runWrite(write) {
      const index = writeCount++;
      if (mode === 'kill' && index >= faultIndex) return new Promise(reportKill);
      if (index === faultIndex) throw new Error(`Injected failure at write ${index}`);
      return write();
    }
    const wrapMethods = (target, names) => ({
      ...target,
      ...Object.fromEntries(
        names.map((name) => [name, (...args) => runWrite(() => target[name](...args))]),
      ),
    });

    const files = wrapMethods(device.files, FILE_WRITE_METHODS);
    let isLaunched = false;
    const faultyApp = await createBackupTestApp(undefined, {
      ...device,
      files: {
        ...files,
        openWriter: async (path) => wrapMethods(await files.openWriter(path), ['write', 'close']),
      },
      cloudStorage: wrapMethods(device.cloudStorage, ['uploadFile', 'downloadFile', 'deleteFile']),
      connection: {
        queryRows: (sql, params) =>
          !isLaunched || /^\s*(select|rollback)/i.test(sql)
            ? connection.queryRows(sql, params)
            : runWrite(() => connection.queryRows(sql, params)),
      },
    });
    isLaunched = true;

    const outcome = await Promise.race([
      killed,
      operation(faultyApp).then(
        () => 'succeeded',
        () => 'failed',
      ),
    ]);
    // SQLite discards an open transaction when its process dies.
    if (outcome === 'killed') await connection.queryRows('ROLLBACK', []).catch(() => undefined);
    await verifyApp(await createBackupTestApp(undefined, { ...device, connection }), outcome);
    connection.close();
    if (writeCount <= faultIndex) return writeCount;
  }
}
