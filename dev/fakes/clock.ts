import type { Clock } from '@/platform/clock';
import type { CreateState } from './state';

/** A wall clock and a monotonic clock that both follow `getRealTime`. */
export function createFakeClock(createState: CreateState, getRealTime: () => number) {
  const state = createState('account:clock', { elapsedOffsetMs: 0, wallOffsetMs: 0 });
  const getMonotonicMs = () => getRealTime() + state.getState().elapsedOffsetMs;
  const clock: Clock = { now: () => getMonotonicMs() + state.getState().wallOffsetMs };
  return {
    ...clock,
    state,
    getMonotonicMs,
    /** Lets `durationMs` pass on both clocks. */
    advanceTime: (durationMs: number) =>
      state.setState((current) => ({ elapsedOffsetMs: current.elapsedOffsetMs + durationMs })),
    /** Changes only the wall clock, as a reader does in the system settings. */
    shiftWallClock: (offsetMs: number) =>
      state.setState((current) => ({ wallOffsetMs: current.wallOffsetMs + offsetMs })),
  };
}
