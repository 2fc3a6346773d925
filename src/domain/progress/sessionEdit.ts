import { AppError } from '../appError';
import { countDaysBetween, DAY_MS, type LocalDate, MINUTE_MS } from '../localDate';
import { getEndDate, type Read } from '../reads/read';
import { MAX_SESSION_MINUTES, type Session } from '../sessions/session';
import { isInRange } from './readLog';

export const SESSION_MINUTES_RANGE = { min: 0, max: MAX_SESSION_MINUTES };

/** Returns the latest date on which progress of `read` can be logged. */
export function getLastLogDate(read: Read, today: LocalDate): LocalDate {
  return getEndDate(read) ?? today;
}

/** Returns the fields of an ended `session` after it is logged for `date`, lasting `minutes`. */
export function getSessionChanges(
  session: Session,
  date: LocalDate,
  minutes?: number,
): Partial<Session> {
  const changes: Partial<Session> = { isLogPending: false };
  if (date !== session.lastRanOn) {
    const shiftMs = countDaysBetween(session.lastRanOn, date) * DAY_MS;
    changes.startedOn = date;
    changes.lastRanOn = date;
    changes.startedAt = session.startedAt + shiftMs;
    changes.endedAt = (session.endedAt ?? session.startedAt) + shiftMs;
  }
  if (minutes !== undefined && minutes !== Math.floor(session.readMs / MINUTE_MS)) {
    if (!isInRange(minutes, SESSION_MINUTES_RANGE))
      throw new AppError('timeReadOutOfRange', SESSION_MINUTES_RANGE);
    changes.readMs = minutes * MINUTE_MS;
    changes.plannedMinutes = Math.max(session.plannedMinutes, minutes);
  }
  return changes;
}
