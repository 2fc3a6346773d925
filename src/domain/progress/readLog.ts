import { AppError } from '../appError';
import { getMaxLength } from '../books/book';
import { HOUR_MS, type LocalDate, MINUTE_MS } from '../localDate';
import type { Read } from '../reads/read';
import type { Session } from '../sessions/session';
import type { ProgressEntry } from './progressEntry';

/** A read with its progress entries in order and its ended sessions, oldest first. */
export interface ReadLog {
  read: Read;
  entries: ProgressEntry[];
  sessions: Session[];
}

/** Names a session, an entry without a session or, when empty, a new entry. */
export interface LogTarget {
  sessionId?: string;
  entryId?: string;
}

export interface PositionRange {
  min: number;
  max: number;
}

function getMaxPosition(read: Read): number {
  return read.length ?? getMaxLength(read.format);
}

/** Returns the last session if neither it nor a later day has an entry. */
export function findUnloggedSession({ entries, sessions }: ReadLog): Session | undefined {
  const session = sessions.at(-1);
  const isLogged = entries.some(
    (entry) => entry.sessionId === session?.id || entry.date > (session?.lastRanOn ?? ''),
  );
  return isLogged ? undefined : session;
}

export function resolveTarget(log: ReadLog, { sessionId, entryId }: LogTarget) {
  return {
    session: log.sessions.find((session) => session.id === sessionId),
    entry: log.entries.find((entry) =>
      sessionId ? entry.sessionId === sessionId : entry.id === entryId,
    ),
  };
}

/**
 * Finds where the entry of `target` belongs among the other entries when it is dated `date`, and
 * the positions that its neighbours allow.
 */
export function locateEntry(log: ReadLog, target: LogTarget, date: LocalDate, today: LocalDate) {
  const { session, entry } = resolveTarget(log, target);
  const otherEntries = log.entries.filter((other) => other !== entry);

  let index = otherEntries.length;
  if (entry?.date === date) {
    index = log.entries.indexOf(entry);
  } else if (session ? !session.isLogPending : date < today) {
    // Current progress skips this search: after travel or a clock change, dates can run backwards.
    const laterSessionIds = new Set<string | null>(
      session && log.sessions.slice(log.sessions.indexOf(session) + 1).map(({ id }) => id),
    );
    const laterIndex = otherEntries.findIndex(
      (other) => other.date > date || (other.date === date && laterSessionIds.has(other.sessionId)),
    );
    if (laterIndex >= 0) index = laterIndex;
  }

  const range: PositionRange = {
    min: otherEntries[index - 1]?.endPosition ?? log.read.startPosition,
    max: otherEntries[index]?.endPosition ?? getMaxPosition(log.read),
  };
  return { otherEntries, index, range };
}

export function getStartPositionRange({ read, entries }: ReadLog): PositionRange {
  return { min: 0, max: entries[0]?.endPosition ?? getMaxPosition(read) };
}

export function isInRange(position: number, { min, max }: PositionRange): boolean {
  return Number.isInteger(position) && position >= min && position <= max;
}

export function assertInRange(position: number, range: PositionRange): void {
  if (!isInRange(position, range)) throw new AppError('positionOutOfRange', { ...range });
}

/** Renumbers `entries` and makes each start where the one before it ends. */
export function linkEntries(startPosition: number, entries: ProgressEntry[]): ProgressEntry[] {
  return entries.map((entry, index) => ({
    ...entry,
    sequence: index,
    startPosition: entries[index - 1]?.endPosition ?? startPosition,
  }));
}

/** Returns pages per hour over sessions of at least a minute that logged pages, or null without any. */
export function computePace({ entries, sessions }: ReadLog): number | null {
  const readMsById = new Map<string | null, number>(
    sessions.map((session) => [session.id, session.readMs]),
  );
  let pageCount = 0;
  let readMs = 0;
  for (const { sessionId, startPosition, endPosition } of entries) {
    const sessionMs = readMsById.get(sessionId) ?? 0;
    if (sessionMs < MINUTE_MS || endPosition === startPosition) continue;
    pageCount += endPosition - startPosition;
    readMs += sessionMs;
  }
  return readMs > 0 ? (pageCount * HOUR_MS) / readMs : null;
}
