import { AppError } from '@/domain/appError';
import { CloudStorageError } from '@/platform/cloudStorage';

const APP_ERROR_CODES = {
  signedOut: 'cloudStorageSignedOut',
  consentRequired: 'cloudStorageConsentRequired',
  unreachable: 'cloudStorageUnreachable',
  full: 'cloudStorageFull',
  notFound: 'cloudBackupNotFound',
  failed: 'unexpected',
} as const;

/** Rethrows `error`, as an `AppError` if it comes from the cloud. */
export function rethrowCloudError(error: unknown): never {
  throw error instanceof CloudStorageError
    ? new AppError(APP_ERROR_CODES[error.code], {}, { cause: error })
    : error;
}
