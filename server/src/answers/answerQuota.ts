import {
  type AnswerUsage,
  getUsageResetTime,
  MAX_ANSWER_TIMEOUT_MS,
} from '@hushleaf/contract/answers';
import type { Pool } from 'pg';
import { formatUtcDate, type Clock } from '../clock';
import { runTransaction } from '../database/runTransaction';
import { ApiError } from '../http/ApiError';

const RESERVATION_LIFETIME_MS = 2 * MAX_ANSWER_TIMEOUT_MS;

export interface Quota {
  key: string;
  limit: number;
}

interface QuotaCounts {
  monthUsed: number;
  monthReserved: number;
  dayTotal: number;
}

// One statement reads one snapshot, so a concurrent commit is seen as either reserved or used.
// The quota key 'all' holds the daily total of all readers.
const COUNT_SQL = `select
  coalesce((select count from answer_counts where quota_key = $1 and period = $2), 0) as "monthUsed",
  (count(*) filter (where quota_key = $1 and month = $2))::int as "monthReserved",
  coalesce((select count from answer_counts where quota_key = 'all' and period = $3), 0)
    + (count(*) filter (where day = $3))::int as "dayTotal"
  from answer_reservations`;

const COMMIT_SQL = `with reservation as (delete from answer_reservations where id = $1 returning *)
  insert into answer_counts (quota_key, period, count)
  select quota_key, month, 1 from reservation union all select 'all', day, 1 from reservation
  on conflict (quota_key, period) do update set count = answer_counts.count + 1
  returning quota_key as key, period, count`;

function getPeriods(timeMs: number) {
  const day = formatUtcDate(timeMs);
  return { day, month: day.slice(0, 7), resetsAt: getUsageResetTime(timeMs) };
}

function findRefusal(counts: QuotaCounts, limit: number, dailyCap: number): ApiError | null {
  if (counts.monthUsed >= limit) {
    return new ApiError('monthlyLimitReached', `All ${limit} answers of this month are used`);
  }
  // A reserved answer can still be released, so the monthly limit has not been reached.
  if (counts.monthUsed + counts.monthReserved >= limit) {
    return new ApiError('rateLimited', 'The remaining answers are reserved by other requests');
  }
  if (counts.dayTotal >= dailyCap) {
    return new ApiError('dailyCapReached', "The server's daily answer cap is reached");
  }
  return null;
}

/** Enforces monthly quotas and `dailyCap` across all instances that share `pool`'s database. */
export function createAnswerQuota(pool: Pool, clock: Clock, dailyCap: number) {
  return {
    async getUsage({ key, limit }: Quota): Promise<AnswerUsage> {
      const { month, resetsAt } = getPeriods(clock.now());
      const { rows } = await pool.query<{ count: number }>(
        'select count from answer_counts where quota_key = $1 and period = $2',
        [key, month],
      );
      return { used: rows[0]?.count ?? 0, limit, resetsAt };
    },

    /** Returns a reservation ID, or rejects with the `ApiError` of the limit that applies. */
    async reserveAnswer({ key, limit }: Quota): Promise<string> {
      const result = await runTransaction(pool, async (client) => {
        await client.query(`select pg_advisory_xact_lock(hashtext('answer_reservations'))`);
        const now = clock.now();
        const { month, day } = getPeriods(now);
        await client.query('delete from answer_reservations where expires_at <= $1', [
          new Date(now),
        ]);
        const counts = await client.query<QuotaCounts>(COUNT_SQL, [key, month, day]);
        // Returned and not thrown, because a failed transaction discards its connection.
        const refusal = findRefusal(counts.rows[0]!, limit, dailyCap);
        if (refusal) return refusal;
        const { rows } = await client.query<{ id: string }>(
          `insert into answer_reservations (quota_key, month, day, expires_at)
           values ($1, $2, $3, $4) returning id`,
          [key, month, day, new Date(now + RESERVATION_LIFETIME_MS)],
        );
        return rows[0]!.id;
      });
      if (result instanceof ApiError) throw result;
      return result;
    },

    /** Counts a reserved answer. Rejects if the reservation has lapsed and was reclaimed. */
    async commitReservation(reservationId: string, { key, limit }: Quota): Promise<AnswerUsage> {
      const { rows } = await pool.query<{ key: string; period: string; count: number }>(
        COMMIT_SQL,
        [reservationId],
      );
      const row = rows.find((candidate) => candidate.key === key);
      if (!row) throw new ApiError('upstreamUnavailable', 'The answer reservation expired');
      return { used: row.count, limit, resetsAt: getUsageResetTime(Date.parse(row.period)) };
    },

    async releaseReservation(reservationId: string): Promise<void> {
      await pool.query('delete from answer_reservations where id = $1', [reservationId]);
    },
  };
}
