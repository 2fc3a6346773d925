import { t } from 'i18next';
import { type LocalDate, toLocalDate } from '@/domain/localDate';
import { formatRecentDate, formatTime, joinDetails } from './format';

/** Formats an instant as "Today at 8:12". */
export function formatBackupInstant(epochMs: number, today: LocalDate): string {
  return t('backup.instant', {
    date: formatRecentDate(toLocalDate(epochMs), today),
    time: formatTime(epochMs),
  });
}

/** Formats a backup as "10 books · Today at 8:12". */
export function formatBackupSummary(
  { bookCount, createdAt }: { bookCount: number; createdAt: number },
  today: LocalDate,
): string {
  return joinDetails(
    t('common.bookCount', { count: bookCount }),
    formatBackupInstant(createdAt, today),
  );
}
