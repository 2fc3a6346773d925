import AsyncStorage from '@react-native-async-storage/async-storage';
import { sql } from 'drizzle-orm';
import { createDatabase, type Database } from '@/db/database';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import type { LibraryRecords } from '@/domain/libraryRecords';
import { documentPicker } from '@/platform/common/documentPicker';
import { createNetwork } from '@/platform/common/network';
import { photos } from '@/platform/common/photos';
import { openSqliteConnection } from '@/platform/common/sqlite';
import type { AppDependencies } from '@/services/dependencies';
import { BarcodeScanner } from '../browser/BarcodeScanner';
import { browserCoverPalette } from '../browser/coverPalette';
import { DatePicker } from '../browser/DatePicker';
import { downloadFile } from '../browser/downloadFile';
import { PhotoCamera } from '../browser/PhotoCamera';
import { loadStoredFiles } from '../browser/storage';
import { applyDatabaseFault } from './backup/databaseFault';
import { device, openApp } from './device';

const filesLoaded = loadStoredFiles().then((files) =>
  files.forEach(([path, blob]) => device.files.blobs.set(path, blob)),
);
createNetwork().subscribe(({ isConnected }) =>
  device.network.state.setState({ isHostConnected: isConnected }),
);
device.sharing.state.subscribe(({ lastItem }) => lastItem && downloadFile(lastItem));

const firstOpen = Promise.withResolvers<Database>();
let latestDatabase: Database | undefined;
let statementCount = 0;
let runningStatementCount = 0;

/** Returns the database that the app has open, waiting for its launch if necessary. */
async function getDatabase(): Promise<Database> {
  const database = latestDatabase ?? (await firstOpen.promise);
  // The app enqueues its migration in the microtasks that follow the opening.
  await new Promise((resolve) => setTimeout(resolve));
  return database;
}

export const appDependencies: AppDependencies = {
  ...device,
  files: {
    ...device.files,
    // A launch lists files before it opens the database.
    listFiles: (directory) => filesLoaded.then(() => device.files.listFiles(directory)),
  },
  async openDatabase(fileName) {
    await filesLoaded;
    applyDatabaseFault(fileName);
    const connection = await openSqliteConnection(fileName);
    latestDatabase = await createDatabase({
      queryRows(statement, params) {
        statementCount++;
        runningStatementCount++;
        return connection.queryRows(statement, params).finally(() => runningStatementCount--);
      },
    });
    firstOpen.resolve(latestDatabase);
    return latestDatabase;
  },
  components: { BarcodeScanner, DatePicker, PhotoCamera },
  coverPalette: browserCoverPalette,
  documentPicker,
  flagStorage: AsyncStorage,
  photos: device.textRecognition.trackEdits(photos),
};

export async function seedLibrary(records: Partial<LibraryRecords>): Promise<void> {
  await (await getDatabase()).write((executor) => insertLibraryRecords(executor, records));
}

/** Runs one SQL statement on the app's database. After a write, the app's screens refresh. */
export async function runSql(statement: string): Promise<unknown[][]> {
  return (await getDatabase()).write((executor) => executor.values(sql.raw(statement)));
}

// For browser tests, benchmarks and the console.
Object.assign(globalThis, {
  hushleaf: {
    device,
    openApp,
    seedLibrary,
    runSql,
    getStatementCount: () => statementCount,
    isStatementRunning: () => runningStatementCount > 0,
  },
});
