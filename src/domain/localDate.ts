/** A calendar date in the reader's time zone at the time it was recorded, as `YYYY-MM-DD`. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the calendar date of `epochMs` in the current time zone. */
export function toLocalDate(epochMs: number): LocalDate {
  const offsetMs = new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 10);
}

/** Returns local noon of `date`, an instant that exists on every daylight-saving transition day. */
export function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

// Date-only ISO strings parse as UTC, so this arithmetic is independent of daylight saving.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}
