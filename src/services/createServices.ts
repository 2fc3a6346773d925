import type { Database } from '@/db/database';
import { createAnalyticsService } from './analyticsService';
import { createAskService } from './ask/askService';
import { createBackupService } from './backup/backupService';
import { createBookService } from './books/bookService';
import { createCoverService } from './covers/coverService';
import type { DeviceDependencies } from './dependencies';
import { createImportService } from './import/importService';
import { createLibraryService } from './library/libraryService';
import { createMediaService } from './mediaService';
import { createNoteService } from './notes/noteService';
import { createProService } from './pro/proService';
import { createProgressService } from './progress/progressService';
import { createQuoteScanService } from './quoteScan/quoteScanService';
import { createReadService } from './reads/readService';
import { createSessionService } from './sessions/sessionService';
import { createSettingService } from './settingService';
import { createStatsService } from './stats/statsService';

export function createServices(device: DeviceDependencies, database: Database) {
  const analytics = createAnalyticsService({ api: device.api, database });
  const media = createMediaService(device);
  const context = { ...device, database, analytics, media };
  const covers = createCoverService(context);
  const sessions = createSessionService(context);
  const extendedContext = { ...context, covers, sessions };
  const { clock, configuration, lifecycle, links, network, permissions, photos, sharing } = device;

  return {
    analytics,
    ask: createAskService(context),
    backup: createBackupService(extendedContext),
    books: createBookService(extendedContext),
    covers,
    imports: createImportService(extendedContext),
    library: createLibraryService(extendedContext),
    media,
    notes: createNoteService(context),
    pro: createProService(context),
    progress: createProgressService(context),
    quoteScan: createQuoteScanService(context),
    reads: createReadService(context),
    sessions,
    settings: createSettingService(context),
    stats: createStatsService(context),
    /** Capabilities that screens use with no rule in between. */
    device: { clock, configuration, lifecycle, links, network, permissions, photos, sharing },
    subscribeToChanges: database.subscribe,
  };
}

export type Services = ReturnType<typeof createServices>;
