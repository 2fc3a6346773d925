import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { MINUTE_MS } from '@/domain/localDate';
import { CLOCK_TOLERANCE_MS, getTimeReadMs, getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import { createFakeDevice } from '../../../../dev/fakes/device';
import { createMemoryState } from '../../../../dev/fakes/state';
import { startAppProcess } from './appProcess';
import { answerPrompts } from './sessionFixture';
import {
  advanceModel,
  applyModelCommand,
  createSessionModel,
  getModelRemainingMs,
} from './sessionModel';

const SESSIONS_QUERY = `select json_object('id', id, 'state', state, 'plannedMinutes', planned_minutes,
  'startedAt', started_at, 'pausedAt', paused_at, 'pausedMs', paused_ms, 'readMs', read_ms,
  'blocking', blocking, 'blockedAppCount', blocked_app_count) from sessions order by rowid`;

const SERVICE_CALLS = {
  start: (sessions, command) => sessions.startSession(command),
  pause: (sessions) => sessions.pauseSession(),
  resume: (sessions) => sessions.resumeSession(),
  extend: (sessions) => sessions.extendSession(),
  end: (sessions) => sessions.endSession(),
  reconcile: (sessions) => sessions.reconcileSession(),
  retryBlocking: (sessions) => sessions.retryBlocking(),
};

/**
 * Runs `commands` on the real service and SQLite, and throws at the first violated rule. `mutation`
 * can alter the screen-time module or the service, to prove that the rules detect a defect.
 */
export async function runSequence(
  connection,
  { start: [timeZone, startTime], commands },
  mutation = {},
) {
  process.env.TZ = timeZone;
  for (const table of ['sessions', 'settings'])
    await connection.queryRows(`delete from ${table}`, []);
  const startMs = Date.parse(startTime);
  const device = createFakeDevice({ createState: createMemoryState, getRealTime: () => startMs });
  const { clock, screenTime } = device;
  mutation.alterScreenTime?.(screenTime);

  let appProcess = null;
  let appCount = 3;
  let hasSelection = false;
  let isClockChanged = false;
  let deadlineAtReboot = null;
  let hasUnregisteredBlock = false;
  /** The model of the latest stored session. */
  let model = null;
  /** The model at an end that is not stored yet. Every reconciliation retries it. */
  let pendingEndModel = null;
  answerPrompts(screenTime, () => appCount);

  const getBlockedCount = () => screenTime.state.getState().blockedAppIds.length;
  const listSessions = async () =>
    (await connection.queryRows(SESSIONS_QUERY, [])).map(([json]) => JSON.parse(json));

  // Records instead of throwing, because the service would handle the error.
  function inspectBlock() {
    hasUnregisteredBlock ||=
      getBlockedCount() > 0 && !screenTime.state.getState().isUnlockRegistered;
  }

  function killProcess() {
    appProcess = null;
  }

  function isModelMatched(session, { state, plannedMs, readMs }) {
    const isExpired = session.state !== 'ended' && clock.now() >= getUnlockAtMs(session);
    return isDeepStrictEqual(
      [
        isExpired ? 'ended' : session.state,
        session.plannedMinutes * MINUTE_MS,
        getTimeReadMs(session, clock.now()),
      ],
      [state, plannedMs, readMs],
    );
  }

  /** A command that was interrupted by a fault must take effect completely or not at all. */
  function updateModel(command, session, isInterrupted) {
    const expectedModel = applyModelCommand(pendingEndModel ?? model, command.name);
    const candidates = isInterrupted ? [expectedModel, model] : [expectedModel];
    assert.ok(
      candidates.some((candidate) => isModelMatched(session, candidate)),
      'state and time read match the model',
    );
    const hasEndReturned = command.name === 'end' && !appProcess.isKilled;
    const isEndPending = session.state !== 'ended' && (hasEndReturned || pendingEndModel);
    pendingEndModel = isEndPending ? expectedModel : null;
    if (!isEndPending && isModelMatched(session, expectedModel)) model = expectedModel;
  }

  function assertReconciled(session) {
    const active = session?.state === 'ended' ? undefined : session;
    const { status } = device.sessionStatus.state.getState();
    assert.equal(getBlockedCount() > 0, Boolean(active?.blocking), 'blocking matches the session');
    assert.equal(
      active?.blockedAppCount ?? 0,
      getBlockedCount(),
      'the count shown is the count blocked',
    );
    assert.equal(
      status.blockedAppCount ?? 0,
      getBlockedCount(),
      'the widget shows the count blocked',
    );
    assert.deepEqual(
      device.notifications.state.getState().scheduled.map(({ deliverAtMs }) => deliverAtMs),
      active ? [getUnlockAtMs(active)] : [],
      'the notification is due at the deadline',
    );
    if (!active) return;
    const remainingMs = getUnlockAtMs(active) - clock.now();
    assert.equal(status.state, active.state, 'the widget shows the state');
    assert.ok(remainingMs > 0, 'an expired session has ended');
    const maxMinutes = Math.max(active.plannedMinutes, active.state === 'paused' ? 15 : 0);
    assert.ok(
      remainingMs <= maxMinutes * MINUTE_MS + CLOCK_TOLERANCE_MS,
      'time left is within the plan',
    );
    if (!active.blocking) return;
    const differenceMs = Math.abs(screenTime.getRemainingMs() - remainingMs);
    assert.ok(
      differenceMs <= (isClockChanged ? CLOCK_TOLERANCE_MS : 0),
      'the unlock is registered for the deadline',
    );
  }

  function getExpectedStartError({ bookId }) {
    if (model && (pendingEndModel ?? model).state !== 'ended') return 'sessionAlreadyActive';
    return bookId === 'unread' ? 'sessionNeedsReadingShelf' : undefined;
  }

  async function callService(command) {
    appProcess.fault = command.fault && { ...command.fault };
    appProcess.hasFaultOccurred = false;
    const previousCount = (await listSessions()).length;
    const error = await SERVICE_CALLS[command.name](appProcess.sessions, command).catch(
      (reason) => reason,
    );
    const isInterrupted = appProcess.hasFaultOccurred;
    appProcess.fault = null;
    if (error && !isInterrupted && error.name !== 'AppError') throw error;

    const sessions = await listSessions();
    const hasStarted = sessions.length > previousCount;
    if (!isInterrupted) assertReconciled(sessions.at(-1));
    if (hasStarted && !isInterrupted) {
      const canBlock = hasSelection && !screenTime.state.getState().isRegistrationFailing;
      assert.equal(
        getBlockedCount(),
        command.isBlocking && canBlock ? appCount : 0,
        'a start blocks the selection',
      );
    }
    if (!isClockChanged) {
      if (command.name === 'start' && !isInterrupted)
        assert.equal(error?.code, getExpectedStartError(command));
      if (model) updateModel(command, sessions[previousCount - 1], isInterrupted);
      if (hasStarted) model = createSessionModel(command.plannedMinutes);
      if (!isInterrupted && getBlockedCount() > 0) {
        assert.equal(
          screenTime.getRemainingMs(),
          getModelRemainingMs(model),
          'the unlock matches the model',
        );
      }
    }
    if (appProcess.isKilled) killProcess();
  }

  async function launchProcess() {
    appProcess = await startAppProcess({ device, connection, onStep: inspectBlock });
    mutation.alterService?.(appProcess.sessions);
  }

  /** Reconciles as the app does at launch and on return to the foreground. */
  async function foregroundApp(fault = null) {
    if (!appProcess) await launchProcess();
    await callService({ name: 'reconcile', fault });
  }

  const handlers = {
    kill: killProcess,
    reconcile: ({ fault }) => foregroundApp(fault),
    reboot() {
      killProcess();
      screenTime.resetUptime();
      deadlineAtReboot = screenTime.state.getState().deadline;
    },
    revokeAuthorization() {
      screenTime.setAuthorized(false);
      hasSelection = false;
    },
    async selectApps(command) {
      screenTime.setAuthorized(true);
      await foregroundApp();
      appCount = command.appCount;
      hasSelection = (await appProcess.sessions.selectApps()) === 'selected';
    },
    setRegistrationFailing: ({ isFailing }) =>
      screenTime.state.setState({ isRegistrationFailing: isFailing }),
    advanceTime({ durationMs }) {
      clock.advanceTime(durationMs);
      model &&= advanceModel(model, durationMs);
    },
    setTimeZone: (command) => void (process.env.TZ = command.timeZone),
    shiftClock({ offsetMs }) {
      clock.shiftWallClock(offsetMs);
      isClockChanged = true;
    },
  };

  for (const command of [{ name: 'selectApps', appCount }, ...commands]) {
    if (command.name in handlers) await handlers[command.name](command);
    else if (command.name !== 'retryBlocking' || hasSelection) {
      if (!appProcess) await foregroundApp();
      await callService(command);
    }

    inspectBlock();
    assert.ok(!hasUnregisteredBlock, 'every block has a registered unlock');
    const sessions = await listSessions();
    assert.ok(
      sessions.filter(({ state }) => state !== 'ended').length <= 1,
      'at most one session is active',
    );
    for (const session of sessions) {
      const readMs = getTimeReadMs(session, clock.now());
      assert.ok(
        readMs >= 0 && readMs <= session.plannedMinutes * MINUTE_MS,
        'time read is within the plan',
      );
    }
  }

  const plans = (await listSessions()).map((session) => session.plannedMinutes);
  const planMs = Math.max(15, ...plans) * MINUTE_MS;
  // Once the new uptime passes `startUptimeMs`, a reboot is undetectable and that much is uncounted.
  const { deadline } = screenTime.state.getState();
  const isUptimeStale = isClockChanged && deadline !== null && deadline === deadlineAtReboot;
  const uncountedMs =
    isUptimeStale && deadline.startUptimeMs <= planMs ? deadline.startUptimeMs : 0;
  clock.advanceTime(planMs + uncountedMs);
  assert.equal(getBlockedCount(), 0, 'apps unlock without the app');
}
