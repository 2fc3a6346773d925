import {
  type AnswerUsage,
  getMonthlyAnswerLimit,
  getUsageResetTime,
} from '@hushleaf/contract/answers';
import { defineSetting } from '../settings';

interface UsageCounter {
  /** The UTC calendar month, as `YYYY-MM`. */
  monthKey: string;
  cloudAnswers: number;
}

/** The server's last known count. */
export const cloudUsageSetting = defineSetting<UsageCounter>('cloudAnswerUsage', {
  monthKey: '',
  cloudAnswers: 0,
});

const toMonthKey = (epochMs: number) => new Date(epochMs).toISOString().slice(0, 7);

export function toUsageCounter({ used, resetsAt }: AnswerUsage): UsageCounter {
  return { monthKey: toMonthKey(resetsAt - 1), cloudAnswers: used };
}

/** `counter` applies until its month has ended, also on a phone whose clock is behind the server's. */
export function getCurrentUsage(counter: UsageCounter, isPro: boolean, now: number) {
  const isCurrent = counter.monthKey >= toMonthKey(now);
  const timeInMonth = isCurrent ? Date.parse(`${counter.monthKey}-01`) : now;
  const limit = getMonthlyAnswerLimit(isPro);
  return {
    limit,
    remaining: Math.max(0, limit - (isCurrent ? counter.cloudAnswers : 0)),
    resetsAt: getUsageResetTime(timeInMonth),
  };
}
