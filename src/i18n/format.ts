import { t } from 'i18next';
import { AppError } from '@/domain/appError';
import { addDays, type LocalDate } from '@/domain/localDate';

let locale = 'en';
let hourCycle: Intl.DateTimeFormatOptions['hourCycle'];
let numberFormat = new Intl.NumberFormat(locale);
/** Keyed by their options as JSON. Hermes builds a platform formatter for each instance. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function setFormatLocale(languageTag: string, uses24HourClock?: boolean): void {
  locale = languageTag;
  hourCycle = uses24HourClock === undefined ? undefined : uses24HourClock ? 'h23' : 'h12';
  numberFormat = new Intl.NumberFormat(locale);
  dateFormats.clear();
}

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return options ? value.toLocaleString(locale, options) : numberFormat.format(value);
}

export function formatDate(
  date: LocalDate,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' },
): string {
  const key = JSON.stringify(options);
  // A date-only string parses as UTC, so a cached format stays valid in any time zone.
  const dateFormat =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  return dateFormat.format(Date.parse(date));
}

/** Like `formatDate`, but writes "Today" and "Yesterday". */
export function formatRecentDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('common.today');
  return date === addDays(today, -1) ? t('common.yesterday') : formatDate(date);
}

export function formatTime(epochMs: number): string {
  return new Date(epochMs).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle,
  });
}

/** Formats a duration as "45 min", "2 h" or "2 h 5 min", rounded down to a minute. */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  if (hours === 0) return t('common.minutes', { minutes });
  return minutes === 0
    ? t('common.hours', { hours })
    : t('common.hoursAndMinutes', { hours, minutes });
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError
    ? t(`errors.${error.code}`, error.details)
    : t('errors.unexpected');
}
