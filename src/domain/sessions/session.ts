import type { LocalDate } from '../localDate';

/** The idle state is the absence of a running or paused session, and is not stored. */
export const SESSION_STATES = ['running', 'paused', 'ended'] as const;

export const MAX_SESSION_MINUTES = 240;

export interface Session {
  id: string;
  bookId: string;
  readId: string;
  state: (typeof SESSION_STATES)[number];
  plannedMinutes: number;
  startedAt: number;
  endedAt: number | null;
  pausedAt: number | null;
  /** Total length of completed pauses. */
  pausedMs: number;
  /** Time read. While running it is a lower bound, and `getTimeReadMs` gives the current value. */
  readMs: number;
  startedOn: LocalDate;
  /** The date to which its time and progress belong. While running, the date of its deadline. */
  lastRanOn: LocalDate;
  blocking: boolean;
  blockedAppCount: number;
  /** Whether the session has ended and its log sheet was neither saved nor dismissed. */
  isLogPending: boolean;
  /** `startPage`, `endPage` and `minutesListened` follow the session's progress entry, by trigger. */
  startPage: number | null;
  endPage: number | null;
  minutesListened: number | null;
}
