import { DAY_MS, type LocalDate } from '../localDate';

export interface Streak {
  /** Length of the streak that is still alive, or 0. */
  dayCount: number;
  includesToday: boolean;
  longestDayCount: number;
}

/** `epochDays` are the reading days in ascending order, as days since 1970-01-01. */
export function computeStreak(epochDays: number[], today: LocalDate): Streak {
  const epochToday = Date.parse(today) / DAY_MS;
  const streak = { dayCount: 0, includesToday: false, longestDayCount: 0 };
  let runLength = 0;
  epochDays.forEach((day, index) => {
    runLength = epochDays[index - 1] === day - 1 ? runLength + 1 : 1;
    streak.longestDayCount = Math.max(streak.longestDayCount, runLength);
    // After westward travel, the last reading day can be tomorrow.
    if (Math.abs(day - epochToday) <= 1) streak.dayCount = Math.max(streak.dayCount, runLength);
    streak.includesToday ||= day === epochToday;
  });
  return streak;
}
