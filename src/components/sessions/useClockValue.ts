import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/services';
import type { Session } from '@/domain/sessions/session';
import { getTimeLeftMs } from '@/domain/sessions/sessionTiming';

const POLL_INTERVAL_MS = 200;

export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `selectValue` of the current time, and renders again only when that value changes. */
export function useClockValue(selectValue: (nowMs: number) => number): number {
  const { clock } = useServices().device;
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.now()));
}

/** Returns the reading time left, rounded up to a second. */
export function useTimeLeftMs(session: Session): number {
  return useClockValue((nowMs) => Math.ceil(getTimeLeftMs(session, nowMs) / 1000) * 1000);
}
