import { CodedError } from './codedError';

/**
 * iOS can report `notDetermined` after every launch, until `requestAuthorization` is called. So only
 * `denied` proves that access was refused or revoked, and `notDetermined` does not imply first use.
 */
export type ScreenTimeAuthorization = 'notDetermined' | 'denied' | 'authorized';

/** The apps that the reader picked. */
export interface AppSelection {
  /** Opaque, and valid only on this phone. Revoking authorization on iOS invalidates it. */
  token: string;
  /** At least 1. The iOS picker accepts at most 50. */
  appCount: number;
}

export interface BlockRequest {
  /** `AppSelection.token`. */
  selectionToken: string;
  /** Epoch milliseconds at which the platform lifts the block, whether or not the app is running. */
  unlockAtMs: number;
  /** Upper bound on the block's duration from now, however far ahead `unlockAtMs` lies. */
  maxRemainingMs: number;
  /** Shown on the screen that covers a blocked app. */
  bookTitle: string;
}

export interface ActiveBlock {
  /** Apps that are blocked now: at least 1, and without those that Android never blocks. */
  blockedAppCount: number;
  /** Epoch milliseconds of the unlock by the current clock; never after the requested time. */
  unlockAtMs: number;
}

export const SCREEN_TIME_ERROR_CODES = [
  /** Authorization is missing or was revoked. */
  'ERR_NOT_AUTHORIZED',
  /** `selectionToken` is unreadable, exceeds the platform's limit or names no blockable app. */
  'ERR_INVALID_SELECTION',
  /** No time remains until `unlockAtMs`, by the wall clock or by the monotonic clock. */
  'ERR_DEADLINE_PASSED',
  /** The platform refused to schedule the unlock. */
  'ERR_UNLOCK_REGISTRATION',
  /** A native screen could not be presented, or the call failed for any other reason. */
  'ERR_UNAVAILABLE',
] as const;

export type ScreenTimeErrorCode = (typeof SCREEN_TIME_ERROR_CODES)[number];

/** The rejection value of every `ScreenTime` method. */
export class ScreenTimeError extends CodedError<ScreenTimeErrorCode> {}

/** Blocks the reader's chosen apps until a deadline that the platform enforces by itself. */
export interface ScreenTime {
  /** Reads the authorization without showing anything. */
  getAuthorization(): Promise<ScreenTimeAuthorization>;

  /**
   * Asks for access, and resolves when the reader has answered. Shows nothing if already authorized.
   * Call it before the picker and before starting a session; reconciliation does not need it.
   * iOS shows the system prompt; Android shows a screen that leads to the usage-access and
   * display-over-apps settings. A refusal resolves with `denied`.
   * @throws `ERR_UNAVAILABLE` if iOS cannot process the request, as when it is offline.
   */
  requestAuthorization(): Promise<ScreenTimeAuthorization>;

  /** Opens the settings in which the reader can grant access, without waiting for an answer. */
  openSettings(): Promise<void>;

  /**
   * Presents the app picker.
   * @param previousToken Apps to preselect. An unreadable token preselects nothing.
   * @returns `null` if the reader cancels.
   * @throws `ERR_NOT_AUTHORIZED`, or `ERR_UNAVAILABLE` while another picker is open.
   */
  presentAppPicker(previousToken: string | null): Promise<AppSelection | null>;

  /**
   * Registers the unlock and only then blocks, replacing any previous block. After a rejection
   * nothing is blocked. Call it in the foreground, at every deadline change and reconciliation.
   *
   * The block ends as soon as either the wall clock or the monotonic clock says that its time is
   * up, and lasts at most 240 minutes. Until `clearBlock`, repeating the same `unlockAtMs` neither
   * lengthens the block nor revives an expired one. `test/fixtures/deadline-vectors.json` specifies
   * these rules.
   * @throws `ERR_NOT_AUTHORIZED`, `ERR_INVALID_SELECTION`, `ERR_DEADLINE_PASSED` or
   * `ERR_UNLOCK_REGISTRATION`, checked in that order.
   */
  applyBlock(request: BlockRequest): Promise<ActiveBlock>;

  /** Lifts the block and deletes its deadline. Idempotent, and needs no authorization. */
  clearBlock(): Promise<void>;

  /** Reads the block in force, or `null`. Lifts a block whose deadline has passed. */
  getActiveBlock(): Promise<ActiveBlock | null>;

  /** Reads the monotonic clock: the time since boot, including sleep. Needs no authorization. */
  getUptimeMs(): Promise<number>;
}
