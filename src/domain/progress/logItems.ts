import type { LocalDate } from '../localDate';
import type { Session } from '../sessions/session';
import type { ProgressEntry } from './progressEntry';
import type { LogTarget, ReadLog } from './readLog';

/** A line of a read's log: a session, an entry, or a session with its entry. */
export interface LogItem {
  id: string;
  target: LogTarget;
  date: LocalDate;
  session?: Session;
  entry?: ProgressEntry;
}

/** Lists the log, newest first. On one day, sessions with no entry come first. */
export function listLogItems({ entries, sessions }: ReadLog): LogItem[] {
  const entriesBySession = new Map(entries.map((entry) => [entry.sessionId, entry]));
  const items: LogItem[] = [
    ...sessions.map((session) => ({
      id: session.id,
      target: { sessionId: session.id },
      date: session.lastRanOn,
      session,
      entry: entriesBySession.get(session.id),
    })),
    ...entries
      .filter((entry) => entry.sessionId === null)
      .map((entry) => ({ id: entry.id, target: { entryId: entry.id }, date: entry.date, entry })),
  ];
  const getRank = (item: LogItem) => item.entry?.sequence ?? item.session?.startedAt ?? 0;
  return items.sort(
    (left, right) =>
      Date.parse(right.date) - Date.parse(left.date) || getRank(right) - getRank(left),
  );
}
