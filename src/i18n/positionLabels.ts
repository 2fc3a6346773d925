import { t } from 'i18next';
import type { Read } from '@/domain/reads/read';
import { formatMinutes } from './format';

type Edition = Pick<Read, 'format' | 'length'>;

/** Returns "Page 412 of 880", "2 h 5 min of 19 h" or, at position 0, "Not started yet". */
export function formatPosition({ format, length }: Edition, position: number): string {
  if (position === 0) return t('progress.notStarted');
  if (format !== 'audio')
    return length ? t('progress.pageOf', { position, length }) : t('progress.page', { position });
  const time = formatMinutes(position);
  return length
    ? t('progress.timeOf', { time, length: formatMinutes(length) })
    : t('progress.time', { time });
}

/** Formats a distance between two positions as pages or listening time. */
export function formatAmount({ format }: Pick<Read, 'format'>, amount: number): string {
  return format === 'audio' ? formatMinutes(amount) : t('common.pageCount', { count: amount });
}
