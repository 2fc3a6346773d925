import { useCalendars, Weekday } from 'expo-localization';
import type { FirstWeekday } from '@/domain/stats/periods';

/** Returns the first weekday of the phone's calendar, or Monday if it reports none. */
export function useFirstWeekday(): FirstWeekday {
  return (useCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
