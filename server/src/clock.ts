export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Returns the UTC date of `timeMs` as `YYYY-MM-DD`. */
export function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}
