import { groupItems } from '../collections';
import { DAY_MS, HOUR_MS } from '../localDate';

const LARGE_BACKUP_BYTES = 20_000_000;
const WEEK_MS = 7 * DAY_MS;
const GENERATION_AGES_MS = [DAY_MS, WEEK_MS, 30 * DAY_MS];
const FILE_NAME_PATTERN = /^hushleaf-([\da-z]+)-[\da-z]+-(\d{1,14})-(\d+)b-(\d+)m\.json$/;

/** The metadata encoded in a cloud file's name. */
export interface CloudBackup {
  name: string;
  installId: string;
  createdAt: number;
  bookCount: number;
  mediaCount: number;
}

/** Shortens a UUID to its last 48 random bits, for use in a file name. */
export function toShortId(uuid: string): string {
  return uuid.slice(-12).toLowerCase();
}

/** `fileId` makes the name unique, so that no upload replaces a file. */
export function createCloudBackup(fileId: string, fields: Omit<CloudBackup, 'name'>): CloudBackup {
  const { installId, createdAt, bookCount, mediaCount } = fields;
  const name = `hushleaf-${installId}-${fileId}-${createdAt}-${bookCount}b-${mediaCount}m.json`;
  return { ...fields, name };
}

export function parseCloudFileName(name: string): CloudBackup | null {
  const [, installId, createdAt, bookCount, mediaCount] = FILE_NAME_PATTERN.exec(name) ?? [];
  if (!installId) return null;
  return {
    name,
    installId,
    createdAt: Number(createdAt),
    bookCount: Number(bookCount),
    mediaCount: Number(mediaCount),
  };
}

/** Returns the generations to keep among `backups`, which were uploaded before `latest`. */
function selectGenerations<Backup extends CloudBackup>(backups: Backup[], latest: Backup) {
  const getAgeMs = (backup: Backup) => latest.createdAt - backup.createdAt;
  const newestFirst = [...backups].sort((left, right) => right.createdAt - left.createdAt);
  const ranges = groupItems(
    newestFirst.filter((backup) => getAgeMs(backup) >= 0),
    (backup) => GENERATION_AGES_MS.findIndex((ageMs) => getAgeMs(backup) < ageMs),
  );
  // The oldest backup of a range ages into the next range. Beyond a month, the newest is kept.
  const keptBackups = [...ranges].map(([index, group]) => (index < 0 ? group[0] : group.at(-1)));
  // After the clock was set back, the age of a backup dated in the future is unknown.
  if (!backups.some((backup) => getAgeMs(backup) >= WEEK_MS)) {
    keptBackups.push(...backups.filter((backup) => getAgeMs(backup) < 0));
  }
  for (const field of ['bookCount', 'mediaCount'] as const) {
    const maxCount = Math.max(...backups.map((backup) => backup[field]));
    if (latest[field] < maxCount / 2) {
      keptBackups.push(newestFirst.find((backup) => backup[field] === maxCount));
    }
  }
  return keptBackups;
}

/** Returns the files that can be deleted from `series`, which is in upload order. */
export function selectExpiredBackups<Backup extends CloudBackup & { isUploaded: boolean }>(
  series: Backup[],
): Backup[] {
  const latest = series.at(-1);
  const earlierBackups = series.slice(0, -1);
  // Of the queued files, the first has made the most progress and the last is the most current.
  if (!latest?.isUploaded) return earlierBackups.filter((backup) => !backup.isUploaded).slice(1);
  const keptBackups = selectGenerations(
    earlierBackups.filter((backup) => backup.isUploaded),
    latest,
  );
  return earlierBackups.filter((backup) => !keptBackups.includes(backup));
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
