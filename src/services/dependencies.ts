import type { Database } from '@/db/database';
import type { Billing } from '@/platform/billing';
import type { Clock } from '@/platform/clock';
import type { CloudStorage } from '@/platform/cloudStorage';
import type { CoverPalette } from '@/platform/coverPalette';
import type { DocumentPicker } from '@/platform/documentPicker';
import type { FileStore } from '@/platform/files';
import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { Lifecycle } from '@/platform/lifecycle';
import type { Links } from '@/platform/links';
import type { Network } from '@/platform/network';
import type { Notifications } from '@/platform/notifications';
import type { OnDeviceAi } from '@/platform/onDeviceAi';
import type { Permissions } from '@/platform/permissions';
import type { Photos } from '@/platform/photos';
import type { PlatformComponents } from '@/platform/platformComponents';
import type { ScreenTime } from '@/platform/screenTime';
import type { SessionStatusPublisher } from '@/platform/sessionStatus';
import type { Sharing } from '@/platform/sharing';
import type { Speech } from '@/platform/speech';
import type { TemporaryFiles } from '@/platform/temporaryFiles';
import type { TextRecognition } from '@/platform/textRecognition';
import type { ApiClient } from './api/apiClient';

/** Everything outside the app that its services use. */
export interface DeviceDependencies {
  configuration: { minSessionMinutes: number; appVersion: string };
  openDatabase(fileName: string): Promise<Database>;
  /** Returns a random version 4 UUID. */
  createId(): string;
  api: ApiClient;
  billing: Billing;
  clock: Clock;
  cloudStorage: CloudStorage;
  coverPalette: CoverPalette;
  documentPicker: DocumentPicker;
  files: FileStore;
  /** Small values that must be readable without the database. */
  flagStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  links: Links;
  network: Network;
  notifications: Notifications;
  onDeviceAi: OnDeviceAi;
  permissions: Permissions;
  photos: Photos;
  screenTime: ScreenTime;
  /** Values that never move to another phone. */
  secureStorage: KeyValueStorage;
  sessionStatus: SessionStatusPublisher;
  sharing: Sharing;
  speech: Speech;
  temporaryFiles: TemporaryFiles;
  textRecognition: TextRecognition;
}

/** What an entry point hands to `App`. */
export interface AppDependencies extends DeviceDependencies {
  components: PlatformComponents;
}
