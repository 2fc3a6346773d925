import { CodedError } from './codedError';

export const CLOUD_STORAGE_ERROR_CODES = [
  /** No cloud account is signed in, or iCloud Drive is turned off for the app. */
  'signedOut',
  /** Google Drive access has not been granted, or has been revoked. */
  'consentRequired',
  /** The cloud did not answer or a transfer stalled. A later attempt can succeed. */
  'unreachable',
  /** The account's storage quota is exhausted. */
  'full',
  /** No cloud file has the given name. */
  'notFound',
  /** Any other failure, such as an invalid name or a local file that cannot be read or written. */
  'failed',
] as const;

export class CloudStorageError extends CodedError<(typeof CLOUD_STORAGE_ERROR_CODES)[number]> {}

/** Valid cloud file names. There are no directories. */
export const CLOUD_FILE_NAME_PATTERN = /^[A-Za-z0-9][A-Za-z0-9._-]{0,199}$/;

export type CloudAccountState = 'available' | 'signedOut' | 'consentRequired';

export interface CloudFile {
  /** The only metadata that the app controls: encode in it whatever a list has to show. */
  name: string;
  sizeBytes: number;
  /** False while iCloud holds the file only on this device. It is not a backup yet. */
  isUploaded: boolean;
}

/** Receives the transferred fraction of a file, from 0 to 1. */
export type TransferProgressListener = (fraction: number) => void;

/**
 * The app's private area in the user's own cloud, shared by every install on that account. Local
 * files are `file://` URIs and are streamed. A failed call rejects with a `CloudStorageError`, and
 * only `requestConsent` shows a prompt.
 */
export interface CloudStorage {
  readonly provider: 'iCloud' | 'googleDrive';
  /** `available` does not imply that the cloud is reachable. Can reject with `unreachable`. */
  getAccountState(): Promise<CloudAccountState>;
  /** Shows Google's consent screen if needed (iCloud has none) and returns the resulting state. */
  requestConsent(): Promise<CloudAccountState>;
  /**
   * Lists the files of every install, in no order. A failed lookup rejects. Just after an install,
   * iCloud can still be synchronizing its index, so a later call can return more files.
   */
  listFiles(): Promise<CloudFile[]>;
  /**
   * Creates `name`, which must not exist. Other devices see no file or the complete one. Resolves
   * only once the cloud holds the file, so older backups can then be deleted. After `unreachable`,
   * iCloud keeps the file queued and can still upload it. `sourceUri` is unchanged.
   */
  uploadFile(sourceUri: string, name: string, onProgress?: TransferProgressListener): Promise<void>;
  /** Creates or replaces `destinationUri`, whose directory must exist, with the complete file. */
  downloadFile(
    name: string,
    destinationUri: string,
    onProgress?: TransferProgressListener,
  ): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /**
   * Runs `task` and asks the system not to suspend the app meanwhile, which it grants for a limited
   * time. Settles as `task` does. Calls must not overlap.
   */
  runBackgroundTask<Result>(task: () => Promise<Result>): Promise<Result>;
}
