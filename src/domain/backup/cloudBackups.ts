import { groupItems } from '../collections';
import { DAY_MS, HOUR_MS } from '../localDate';

const LARGE_BACKUP_BYTES = 20_000_000;
const GENERATION_AGES_MS = [DAY_MS, 7 * DAY_MS, 30 * DAY_MS];
const FILE_NAME_PATTERN = /^hushleaf-([\da-z]+)-([\da-z]+)-(\d{1,14})-(\d+)b-(\d+)m\.json$/;

/** The backups of one library on one install. An install deletes only files of its own series. */
interface BackupSeries {
  installId: string;
  libraryId: string;
}

/** What a cloud file's name says. */
export interface CloudBackup extends BackupSeries {
  name: string;
  createdAt: number;
  bookCount: number;
  mediaCount: number;
}

/** Shortens a UUID to its last 48 random bits, for use in a file name. */
export function toShortId(uuid: string): string {
  return uuid.slice(-12).toLowerCase();
}

function isSameSeries(left: BackupSeries, right: BackupSeries): boolean {
  return left.installId === right.installId && left.libraryId === right.libraryId;
}

export function createCloudBackup(fields: Omit<CloudBackup, 'name'>): CloudBackup {
  const { installId, libraryId, createdAt, bookCount, mediaCount } = fields;
  const name = `hushleaf-${installId}-${libraryId}-${createdAt}-${bookCount}b-${mediaCount}m.json`;
  return { ...fields, name };
}

export function parseCloudFileName(name: string): CloudBackup | null {
  const [, installId, libraryId, createdAt, bookCount, mediaCount] =
    FILE_NAME_PATTERN.exec(name) ?? [];
  if (!installId || !libraryId) return null;
  return {
    name,
    installId,
    libraryId,
    createdAt: Number(createdAt),
    bookCount: Number(bookCount),
    mediaCount: Number(mediaCount),
  };
}

/**
 * Returns the backups that can be deleted now that `latest` is uploaded. In each age range the
 * oldest backup stays, so that it ages into the next range; beyond a month the newest stays. The
 * backup with the most books also stays while `latest` has fewer than half as many.
 */
export function selectExpiredBackups<Backup extends CloudBackup & { isUploaded: boolean }>(
  backups: Backup[],
  latest: CloudBackup,
): Backup[] {
  const candidates = backups
    .filter((backup) => isSameSeries(backup, latest) && backup.name !== latest.name)
    .sort((left, right) => right.createdAt - left.createdAt);
  const uploadedBackups = candidates.filter((backup) => backup.isUploaded);
  const generations = groupItems(uploadedBackups, (backup) =>
    GENERATION_AGES_MS.findIndex((ageMs) => latest.createdAt - backup.createdAt < ageMs),
  );
  const keptBackups = new Set(
    [...generations].map(([rangeIndex, group]) => (rangeIndex < 0 ? group[0] : group.at(-1))),
  );
  const maxBookCount = Math.max(...uploadedBackups.map((backup) => backup.bookCount));
  if (latest.bookCount < maxBookCount / 2) {
    keptBackups.add(uploadedBackups.find((backup) => backup.bookCount === maxBookCount));
  }
  return candidates.filter((backup) => !keptBackups.has(backup));
}

/** Returns why an automatic backup has to wait, or null. `elapsedMs` is the time since the last. */
export function findDeferralReason({
  elapsedMs,
  byteCount,
  isWifi,
}: {
  elapsedMs: number;
  byteCount: number;
  isWifi: boolean;
}): 'tooSoon' | 'waitingForWifi' | null {
  const isLarge = byteCount > LARGE_BACKUP_BYTES;
  // A negative time means that the clock was set back, which must not suspend backups.
  if (elapsedMs >= 0 && elapsedMs < (isLarge ? DAY_MS : HOUR_MS)) return 'tooSoon';
  return isLarge && !isWifi ? 'waitingForWifi' : null;
}
