import { toLocalDate } from '../localDate';
import { MAX_SESSION_MINUTES, type Session } from './session';
import { getTimeReadMs, getUnlockAtMs } from './sessionTiming';

const EXTENSION_MINUTES = 5;

/** Dates a running session in advance, since the app may next run in another time zone. */
function assignDeadlineDate(session: Session): Session {
  if (session.state !== 'running') return session;
  return { ...session, lastRanOn: toLocalDate(getUnlockAtMs(session)) };
}

export function createRunningSession(
  fields: Pick<
    Session,
    'id' | 'bookId' | 'readId' | 'plannedMinutes' | 'startedAt' | 'blocking' | 'startPage'
  >,
): Session {
  const startedOn = toLocalDate(fields.startedAt);
  return assignDeadlineDate({
    ...fields,
    state: 'running',
    endedAt: null,
    pausedAt: null,
    pausedMs: 0,
    readMs: 0,
    startedOn,
    lastRanOn: startedOn,
    blockedAppCount: 0,
    isLogPending: false,
    endPage: null,
    minutesListened: null,
  });
}

export function toPausedSession(session: Session, nowMs: number): Session {
  if (session.state !== 'running') return session;
  return {
    ...session,
    state: 'paused',
    pausedAt: nowMs,
    readMs: getTimeReadMs(session, nowMs),
    lastRanOn: toLocalDate(nowMs),
  };
}

export function toResumedSession(session: Session, nowMs: number): Session {
  if (session.pausedAt === null) return session;
  const pausedMs = session.pausedMs + Math.max(0, nowMs - session.pausedAt);
  return assignDeadlineDate({ ...session, state: 'running', pausedAt: null, pausedMs });
}

/** Returns the minutes that one extension adds: 5, or fewer just below the maximum length. */
export function getExtensionMinutes(session: Session): number {
  return Math.min(EXTENSION_MINUTES, MAX_SESSION_MINUTES - session.plannedMinutes);
}

export function toExtendedSession(session: Session): Session {
  if (session.state !== 'running') return session;
  const plannedMinutes = session.plannedMinutes + getExtensionMinutes(session);
  return assignDeadlineDate({ ...session, plannedMinutes });
}

/** Moves every timestamp of an active session by `offsetMs`, after the clock was set back. */
export function toShiftedSession(session: Session, offsetMs: number): Session {
  return assignDeadlineDate({
    ...session,
    startedAt: session.startedAt + offsetMs,
    pausedAt: session.pausedAt === null ? null : session.pausedAt + offsetMs,
  });
}

/** Ends `session` at `nowMs`, or at its deadline if that has passed. */
export function toEndedSession(session: Session, nowMs: number): Session {
  if (session.state === 'ended') return session;
  const unlockAtMs = getUnlockAtMs(session);
  const isInterrupted = session.state === 'running' && nowMs < unlockAtMs;
  return {
    ...session,
    state: 'ended',
    endedAt: Math.max(session.startedAt, Math.min(nowMs, unlockAtMs)),
    pausedAt: null,
    readMs: getTimeReadMs(session, nowMs),
    lastRanOn: isInterrupted ? toLocalDate(nowMs) : session.lastRanOn,
  };
}
