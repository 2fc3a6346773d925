import type { Executor } from '@/db/database';
import { getBook, updateBook } from '@/db/repositories/bookRepository';
import { getReadPosition } from '@/db/repositories/progressRepository';
import { findActiveRead } from '@/db/repositories/readRepository';
import {
  clearPendingLogs,
  findActiveSession,
  findCurrentSession,
  insertSession,
} from '@/db/repositories/sessionRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import { clamp } from '@/domain/numbers';
import { createSerialQueue } from '@/domain/serialQueue';
import { MAX_SESSION_MINUTES, type Session } from '@/domain/sessions/session';
import { sessionSettings } from '@/domain/sessions/sessionSettings';
import {
  createRunningSession,
  toExtendedSession,
  toPausedSession,
  toResumedSession,
} from '@/domain/sessions/sessionTransitions';
import type { Dependencies } from '../serviceContext';
import { createAppSelector, readAppSelection } from './appSelection';
import { createSessionEnforcer } from './sessionEnforcer';
import { createStatusPublisher } from './statusPublisher';

interface SessionRequest {
  bookId: string;
  plannedMinutes: number;
  isBlocking: boolean;
}

export interface SessionPreferences extends Omit<SessionRequest, 'bookId'> {
  selectedAppCount: number;
  hasRequestedAuthorization: boolean;
}

async function readCurrentSession(executor: Executor) {
  const session = await findCurrentSession(executor);
  if (!session) return null;
  return {
    session,
    book: await getBook(executor, session.bookId),
    blockingFailure: await readSetting(executor, sessionSettings.blockingFailure),
  };
}

export type CurrentSession = NonNullable<Awaited<ReturnType<typeof readCurrentSession>>>;

export function createSessionService(
  dependencies: Dependencies<
    | 'analytics'
    | 'clock'
    | 'configuration'
    | 'createId'
    | 'database'
    | 'flagStorage'
    | 'notifications'
    | 'permissions'
    | 'screenTime'
    | 'sessionStatus'
  >,
) {
  const { analytics, clock, configuration, createId, database, permissions, screenTime } =
    dependencies;
  const enqueue = createSerialQueue();
  const appSelector = createAppSelector(dependencies);
  const enforcer = createSessionEnforcer(dependencies, appSelector);
  const publishStatus = createStatusPublisher(dependencies);
  const minuteRange = { min: configuration.minSessionMinutes, max: MAX_SESSION_MINUTES };
  const clampMinutes = (minutes: number) => clamp(minutes, minuteRange.min, minuteRange.max);

  /** Runs `operation` after every earlier one, and publishes the result even if it fails. */
  function runOperation(operation: () => Promise<unknown>): Promise<void> {
    return enqueue(async () => {
      await operation().finally(() => publishStatus({ isForced: true }));
    });
  }

  /** Applies `transition` to the active session, if there is one and it has not expired. */
  function changeSession(transition: (session: Session, nowMs: number) => Session): Promise<void> {
    return runOperation(async () => {
      const session = await enforcer.reconcileSession();
      if (session) await enforcer.replaceSession(transition(session, clock.now()));
    });
  }

  /** Shows the system prompts outside the queue. No answer or failure prevents the session. */
  async function requestPermissions(isBlocking: boolean): Promise<void> {
    const { selection, hasRequestedNotifications } = await database.read(async (executor) => ({
      selection: await readAppSelection(executor),
      hasRequestedNotifications: await readSetting(
        executor,
        sessionSettings.hasRequestedNotifications,
      ),
    }));
    if (isBlocking && selection) await appSelector.requestAuthorization().catch(() => false);
    if (!hasRequestedNotifications) await permissions.request('notifications').catch(() => false);
  }

  async function storeNewSession(
    executor: Executor,
    { bookId, plannedMinutes, isBlocking }: SessionRequest,
    { startedAt, uptimeMs }: { startedAt: number; uptimeMs: number | null },
  ): Promise<Session> {
    const read = await findActiveRead(executor, bookId);
    if (!read) throw new AppError('sessionNeedsReadingShelf', { bookId });
    const session = createRunningSession({
      id: createId(),
      bookId,
      readId: read.id,
      plannedMinutes,
      startedAt,
      blocking: isBlocking,
      startPage: read.format === 'audio' ? null : await getReadPosition(executor, read),
    });
    await clearPendingLogs(executor);
    await insertSession(executor, session);
    await updateBook(executor, bookId, { lastActivityAt: session.startedAt });
    await writeSetting(executor, sessionSettings.plannedMinutes, plannedMinutes);
    await writeSetting(executor, sessionSettings.isBlocking, isBlocking);
    await writeSetting(executor, sessionSettings.hasRequestedNotifications, true);
    await writeSetting(executor, sessionSettings.blockingFailure, null);
    if (uptimeMs !== null) {
      await writeSetting(executor, sessionSettings.startUptime, {
        sessionId: session.id,
        uptimeMs,
      });
    }
    return session;
  }

  return {
    findActiveSession: () => database.read(findActiveSession),

    /** Returns the active session, else the one that awaits its log, else null. */
    getCurrentSession: () => database.read(readCurrentSession),

    /** Returns the choices of the latest session, with which the next one starts. */
    getPreferences: (): Promise<SessionPreferences> =>
      database.read(async (executor) => ({
        plannedMinutes: clampMinutes(await readSetting(executor, sessionSettings.plannedMinutes)),
        isBlocking: await readSetting(executor, sessionSettings.isBlocking),
        selectedAppCount: (await readAppSelection(executor))?.appCount ?? 0,
        hasRequestedAuthorization: await readSetting(
          executor,
          sessionSettings.hasRequestedAuthorization,
        ),
      })),

    getAuthorization: () => screenTime.getAuthorization(),
    openAuthorizationSettings: () => screenTime.openSettings(),
    selectApps: appSelector.selectApps,

    /**
     * Commits a session and then blocks. If blocking fails, the session runs without a block.
     * @throws AppError `sessionLengthInvalid`, `sessionAlreadyActive` or `sessionNeedsReadingShelf`
     */
    async startSession(request: SessionRequest): Promise<void> {
      if (request.plannedMinutes !== clampMinutes(Math.round(request.plannedMinutes))) {
        throw new AppError('sessionLengthInvalid', minuteRange);
      }
      await requestPermissions(request.isBlocking);
      await runOperation(async () => {
        if (await enforcer.reconcileSession()) throw new AppError('sessionAlreadyActive');
        const start = {
          startedAt: clock.now(),
          uptimeMs: await screenTime.getUptimeMs().catch(() => null),
        };
        const session = await database.write((executor) =>
          storeNewSession(executor, request, start),
        );
        const isBlocking = (await enforcer.enforceSession(session))?.blocking ?? false;
        analytics.trackEvent({ name: 'sessionStarted', isBlocking });
      });
    },

    pauseSession: () => changeSession(toPausedSession),
    resumeSession: () => changeSession(toResumedSession),
    extendSession: () => changeSession(toExtendedSession),

    /**
     * Blocks apps for the rest of a session whose blocking failed, after the picker if none is selected.
     * @throws AppError `blockFailed`
     */
    async retryBlocking(): Promise<void> {
      const isReady = (await database.read(readAppSelection))
        ? await appSelector.requestAuthorization()
        : (await appSelector.selectApps()) === 'selected';
      if (!isReady) return;
      await changeSession((session) => ({ ...session, blocking: true }));
      const session = await database.read(findActiveSession);
      if (session && !session.blocking) throw new AppError('blockFailed');
    },

    /**
     * Lifts any block and ends any active session. Its log sheet follows unless `isLogSkipped`.
     * @throws AppError `unblockFailed`, after the session has ended.
     */
    endSession: ({ isLogSkipped = false } = {}) =>
      runOperation(() => enforcer.endSession(!isLogSkipped)),

    /** Ends an expired session, makes the block match what is stored, and publishes. Idempotent. */
    reconcileSession: () => runOperation(enforcer.reconcileSession),

    /** Updates the widget and the live activity if their content has changed. Never rejects. */
    refreshStatus: () => enqueue(() => publishStatus({ isForced: false })),

    /** Stops asking for the log of `sessionId`. The session keeps its time read. */
    dismissLog: (sessionId: string) =>
      database.write((executor) => clearPendingLogs(executor, sessionId)),
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
