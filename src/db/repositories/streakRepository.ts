import { sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/localDate';
import { computeStreak, type Streak } from '@/domain/stats/streak';
import type { Executor } from '../database';

export async function getCurrentStreak(executor: Executor, today: LocalDate): Promise<Streak> {
  const [row] = await executor.values<[string]>(sql`
    select json_group_array(unixepoch(date) / 86400)
    from (select date from daily_totals where activity_count > 0 order by date)`);
  return computeStreak(JSON.parse(row?.[0] ?? '[]') as number[], today);
}
