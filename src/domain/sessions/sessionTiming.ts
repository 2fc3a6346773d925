import { MINUTE_MS } from '../localDate';
import { clamp } from '../numbers';
import type { Session } from './session';

/** A pause may last this long even if less reading time is left. */
const PAUSE_TIMEOUT_MS = 15 * MINUTE_MS;

/** A smaller disagreement between two clock readings is drift, not a change of the clock. */
export const CLOCK_TOLERANCE_MS = 2_000;

export function getPlannedMs(session: Session): number {
  return session.plannedMinutes * MINUTE_MS;
}

export function getTimeReadMs(session: Session, nowMs: number): number {
  if (session.state !== 'running') return session.readMs;
  return clamp(nowMs - session.startedAt - session.pausedMs, session.readMs, getPlannedMs(session));
}

export function getTimeLeftMs(session: Session, nowMs: number): number {
  return getPlannedMs(session) - getTimeReadMs(session, nowMs);
}

/** Returns the instant at which a running or paused session ends by itself and its block lifts. */
export function getUnlockAtMs(session: Session): number {
  const endsAtMs = session.startedAt + getPlannedMs(session) + session.pausedMs;
  return session.pausedAt === null
    ? endsAtMs
    : Math.max(endsAtMs, session.pausedAt + PAUSE_TIMEOUT_MS);
}

/** Returns the most time that can remain until the unlock, whatever the clock says. */
export function getMaxRemainingMs(session: Session): number {
  const unreadMs = getPlannedMs(session) - session.readMs;
  return session.state === 'paused' ? Math.max(unreadMs, PAUSE_TIMEOUT_MS) : unreadMs;
}

/**
 * Returns the wall clock's advance since `session` started, minus the uptime's advance. It is
 * negative only if the clock was set back. Time before a reboot is not counted.
 */
export function getClockOffsetMs(
  session: Session,
  { startUptimeMs, uptimeMs, nowMs }: Record<'startUptimeMs' | 'uptimeMs' | 'nowMs', number>,
): number {
  const elapsedMs = uptimeMs < startUptimeMs ? uptimeMs : uptimeMs - startUptimeMs;
  return nowMs - session.startedAt - elapsedMs;
}

/** Formats a duration as "4:05" or "1:04:05", rounded up to a second. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
