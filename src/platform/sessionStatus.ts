/** The book that the widget and the live activity show. */
export interface StatusBook {
  id: string;
  title: string;
  /** Display text for the authors, or `null` if unknown. */
  author: string | null;
  /** `#rrggbb`. */
  spineColor: string;
}

/** No session. The widget opens `hushleaf://books/<id>`, or the app if there is no book. */
interface IdleStatus {
  state: 'idle';
  /** The current book, or `null` when the Reading shelf is empty. */
  book: StatusBook | null;
  /** From 0 to 1, or `null` when the book's length is unknown. */
  progressFraction: number | null;
  /** Localized position such as "Page 412 of 880", or `null`. */
  progressLabel: string | null;
  streakDayCount: number;
  /** The local midnight at which the streak breaks without more reading; the widget then hides it. */
  streakExpiresAtMs: number;
}

interface RunningStatus {
  state: 'running';
  book: StatusBook;
  plannedMs: number;
  /** Epoch milliseconds. The platform counts down to it and then shows the finished state. */
  endsAtMs: number;
  /** 0 for a plain session. */
  blockedAppCount: number;
}

interface PausedStatus {
  state: 'paused';
  book: StatusBook;
  plannedMs: number;
  /** Reading time left, shown as a fixed value. */
  remainingMs: number;
  /** Epoch milliseconds at which the pause ends the session and the finished state appears. */
  unlockAtMs: number;
  /** 0 for a plain session. */
  blockedAppCount: number;
}

/** The session has ended and its progress is not logged yet. */
interface FinishedStatus {
  state: 'finished';
  book: StatusBook;
  timeReadMs: number;
}

/** Every state except `idle` opens `hushleaf://session` when tapped. */
export type SessionStatus = IdleStatus | RunningStatus | PausedStatus | FinishedStatus;

/** Mirrors the session on the widget, and on the Live Activity (iOS) or ongoing notification. */
export interface SessionStatusPublisher {
  /**
   * Replaces the published status, which outlives the app's process. Idempotent.
   *
   * The widget shows every state. `running` and `paused` start or update the live activity, and
   * `idle` and `finished` remove it. If the reader has disabled live activities or notifications,
   * the call updates the widget and resolves.
   * @throws An error with code `ERR_PUBLISH_STATUS` if the platform refuses. A session must
   * continue regardless.
   */
  publishStatus(status: SessionStatus): Promise<void>;
}
