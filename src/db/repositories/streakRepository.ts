import { type SQL, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/localDate';
import type { Executor } from '../database';

/** A day counts if a session of a minute or more started or last ran on it, or a position changed. */
const isReadingDay = (day: SQL) => sql`(
  EXISTS (SELECT 1 FROM sessions WHERE (last_ran_on = ${day} OR started_on = ${day})
    AND state = 'ended' AND read_ms >= 60000)
  OR EXISTS (SELECT 1 FROM progress_entries WHERE date = ${day} AND end_position > start_position))`;

/** Counts the consecutive reading days that end today or yesterday. */
export async function getCurrentStreak(
  executor: Executor,
  today: LocalDate,
): Promise<{ dayCount: number; includesToday: boolean }> {
  const previousDay = sql`date(day, '-1 day')`;
  const [row] = await executor.values<[number, number]>(sql`
    WITH RECURSIVE streak (day) AS (
      SELECT ${today} UNION ALL SELECT ${previousDay} FROM streak WHERE ${isReadingDay(previousDay)})
    SELECT count(*) - 1, ${isReadingDay(sql`${today}`)} FROM streak`);
  const [earlierDayCount, todayCount] = row ?? [0, 0];
  return { dayCount: earlierDayCount + todayCount, includesToday: todayCount === 1 };
}
