import { getBook } from '@/db/repositories/bookRepository';
import { findActiveSession, updateSessionState } from '@/db/repositories/sessionRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import type { Session } from '@/domain/sessions/session';
import { type BlockingFailure, sessionSettings } from '@/domain/sessions/sessionSettings';
import {
  CLOCK_TOLERANCE_MS,
  getClockOffsetMs,
  getMaxRemainingMs,
  getPlannedMs,
  getUnlockAtMs,
} from '@/domain/sessions/sessionTiming';
import { toEndedSession, toShiftedSession } from '@/domain/sessions/sessionTransitions';
import { appSettings } from '@/domain/settings';
import { type ActiveBlock, ScreenTimeError, type ScreenTimeErrorCode } from '@/platform/screenTime';
import type { Dependencies } from '../serviceContext';
import { type AppSelector, SESSION_SCOPE } from './appSelection';

const BLOCKING_FAILURES: Partial<Record<ScreenTimeErrorCode, BlockingFailure>> = {
  ERR_NOT_AUTHORIZED: 'notAuthorized',
  ERR_INVALID_SELECTION: 'invalidSelection',
};

/** Key in `flagStorage` of an end that the database refused, with the ID of its session. */
const PENDING_END_KEY = 'pendingSessionEnd';

interface EndRequest {
  endAtMs: number;
  isLogPending: boolean;
}

/** Keeps the platform's block in agreement with the stored session. Calls must not overlap. */
export function createSessionEnforcer(
  {
    analytics,
    clock,
    database,
    flagStorage,
    screenTime,
  }: Dependencies<'analytics' | 'clock' | 'database' | 'flagStorage' | 'screenTime'>,
  appSelector: AppSelector,
) {
  /** An end that is not stored yet. Reconciliation retries it instead of blocking again. */
  let pendingEnd: EndRequest | null = null;

  /** @throws AppError `unblockFailed` if apps may still be blocked. */
  async function clearBlock(): Promise<void> {
    try {
      await screenTime.clearBlock();
    } catch (cause) {
      const isBlocked = await screenTime.getActiveBlock().then(Boolean, () => true);
      if (isBlocked) throw new AppError('unblockFailed', {}, { cause });
    }
  }

  async function applyBlock(session: Session): Promise<ActiveBlock | ScreenTimeErrorCode> {
    const request = await database.read(async (executor) => ({
      selectionToken: (await readSetting(executor, appSettings.blockSelection)) ?? '',
      bookTitle: (await getBook(executor, session.bookId)).title,
      unlockAtMs: getUnlockAtMs(session),
      maxRemainingMs: getMaxRemainingMs(session),
    }));
    return screenTime
      .applyBlock(request)
      .catch((error) => (error instanceof ScreenTimeError ? error.code : 'ERR_UNAVAILABLE'));
  }

  const storeSession = (session: Session) =>
    database.write((executor) => updateSessionState(executor, session), SESSION_SCOPE);

  async function storeEnd({ endAtMs, isLogPending }: EndRequest): Promise<void> {
    const endedSession = await database.write(async (executor) => {
      const activeSession = await findActiveSession(executor);
      if (!activeSession) return null;
      const session = { ...toEndedSession(activeSession, endAtMs), isLogPending };
      await updateSessionState(executor, session);
      return session;
    });
    pendingEnd = null;
    if (!endedSession) return;
    const isEarly = endedSession.readMs < getPlannedMs(endedSession);
    analytics.trackEvent({ name: 'sessionEnded', isEarly });
  }

  async function savePendingEnd(request: EndRequest): Promise<void> {
    const sessionId = (await database.read(findActiveSession))?.id;
    await flagStorage.setItem(PENDING_END_KEY, JSON.stringify({ sessionId, request }));
  }

  async function loadPendingEnd(session: Session): Promise<EndRequest | null> {
    const saved: { sessionId?: string; request: EndRequest } | null = JSON.parse(
      (await flagStorage.getItem(PENDING_END_KEY)) ?? 'null',
    );
    return saved?.sessionId === session.id ? saved.request : null;
  }

  /** Lifts the block and then ends any active session. Each step runs even if the other fails. */
  async function endSession(isLogPending: boolean): Promise<null> {
    const request = { endAtMs: pendingEnd?.endAtMs ?? clock.now(), isLogPending };
    pendingEnd = request;
    try {
      await clearBlock().finally(() => storeEnd(request));
    } finally {
      if (pendingEnd) await savePendingEnd(request).catch(() => undefined);
    }
    return null;
  }

  async function disableBlocking(session: Session, code: ScreenTimeErrorCode) {
    const nonBlockingSession = { ...session, blocking: false, blockedAppCount: 0 };
    await database.write(async (executor) => {
      await updateSessionState(executor, nonBlockingSession);
      const failure = BLOCKING_FAILURES[code] ?? 'registrationFailed';
      await writeSetting(executor, sessionSettings.blockingFailure, failure);
    }, SESSION_SCOPE);
    const authorization = await screenTime.getAuthorization().catch(() => null);
    if (code === 'ERR_INVALID_SELECTION' || authorization === 'denied') {
      await appSelector.discardSelection();
    }
    return enforceSession(nonBlockingSession);
  }

  async function measureClockOffset(session: Session): Promise<number> {
    const start = await database.read((executor) =>
      readSetting(executor, sessionSettings.startUptime),
    );
    // Uptime is read first, so that the call's latency cannot make the offset negative.
    const uptimeMs = await screenTime.getUptimeMs().catch(() => null);
    if (start?.sessionId !== session.id || uptimeMs === null) return 0;
    return getClockOffsetMs(session, {
      startUptimeMs: start.uptimeMs,
      uptimeMs,
      nowMs: clock.now(),
    });
  }

  /** Blocks, unblocks or ends as the stored `session` requires. Returns it if it is still active. */
  async function enforceSession(session: Session): Promise<Session | null> {
    const nowMs = clock.now();
    const unlockAtMs = getUnlockAtMs(session);
    if (nowMs >= unlockAtMs) return endSession(true);

    const block = session.blocking ? await applyBlock(session) : null;
    // The platform also counts on a monotonic clock, so its deadline survives a clock set back.
    if (block === 'ERR_DEADLINE_PASSED') {
      return replaceSession(toShiftedSession(session, Math.min(0, clock.now() - unlockAtMs)));
    }
    if (typeof block === 'string') return disableBlocking(session, block);

    const offsetMs = (block?.unlockAtMs ?? nowMs + getMaxRemainingMs(session)) - unlockAtMs;
    if (offsetMs < -CLOCK_TOLERANCE_MS) return replaceSession(toShiftedSession(session, offsetMs));

    if (!block) await clearBlock();
    if (!block || block.blockedAppCount === session.blockedAppCount) return session;
    const blockingSession = { ...session, blockedAppCount: block.blockedAppCount };
    await storeSession(blockingSession);
    return blockingSession;
  }

  /** Commits a changed active session and then registers its deadline. */
  async function replaceSession(session: Session): Promise<Session | null> {
    await storeSession(session);
    return enforceSession(session);
  }

  /** Enforces whatever is stored. Returns the session that is active afterwards. */
  async function reconcileSession(): Promise<Session | null> {
    if (pendingEnd) return endSession(pendingEnd.isLogPending);
    const session = await database.read(findActiveSession);
    if (!session) return clearBlock().then(() => null);

    pendingEnd = await loadPendingEnd(session).catch(() => null);
    if (pendingEnd) return endSession(pendingEnd.isLogPending);

    const offsetMs = await measureClockOffset(session);
    return offsetMs < -CLOCK_TOLERANCE_MS
      ? replaceSession(toShiftedSession(session, offsetMs))
      : enforceSession(session);
  }

  return { endSession, enforceSession, reconcileSession, replaceSession };
}
