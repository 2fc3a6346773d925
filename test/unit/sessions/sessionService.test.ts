import { afterEach, describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { stepSessionMinutes } from '@/domain/sessions/sessionLength';
import { formatCountdown, getTimeLeftMs } from '@/domain/sessions/sessionTiming';
import { launchServices } from '@/services/launchServices';
import { createSessionService } from '@/services/sessions/sessionService';
import { createFakeDevice } from '../../../dev/fakes/device';
import { createMemoryState } from '../../../dev/fakes/state';
import { openNodeConnection } from '../../../dev/node/sqlite';
import deadlineVectors from '../../fixtures/deadline-vectors.json';
import { createTestApp } from '../../support/testApp';
import { answerPrompts, buildSessionLibrary } from './support/sessionFixture';

const REQUEST = { bookId: 'print', plannedMinutes: 25, isBlocking: true };

afterEach(() => void vi.unstubAllEnvs());

async function createSessionApp(options) {
  const app = await createTestApp(options);
  const { sessions } = app.services;
  await app.seedLibrary(buildSessionLibrary());
  answerPrompts(app.device.screenTime, () => 3);
  await sessions.selectApps();
  return {
    ...app,
    ...app.device,
    sessions,
    /** Reconciles with a new service, as a launch after a kill does. */
    relaunchApp: () =>
      createSessionService({
        ...app.device,
        ...app.services,
        database: app.database,
      }).reconcileSession(),
    getSession: async () => (await sessions.getCurrentSession()).session,
    getBlockedCount: () => app.device.screenTime.state.getState().blockedAppIds.length,
  };
}

describe('starting', () => {
  test('commits before blocking, and an end unblocks before any statement', async () => {
    const connection = openNodeConnection();
    const events = [];
    const queryRows = (sql, params) => {
      events.push(sql);
      return connection.queryRows(sql, params);
    };
    const { sessions, screenTime } = await createSessionApp({ connection: { queryRows } });
    screenTime.state.subscribe(({ blockedAppIds }, previous) => {
      if (blockedAppIds.length !== previous.blockedAppIds.length) events.push(blockedAppIds.length);
    });
    events.length = 0;
    await sessions.startSession(REQUEST);
    expect(events.filter((event) => event === 'COMMIT' || event === 3)).toEqual([
      'COMMIT',
      3,
      'COMMIT',
    ]);
    events.length = 0;
    await sessions.endSession();
    expect(events[0]).toBe(0);
  });

  test('concurrent starts give one session, from the last logged page', async () => {
    const { sessions, runSql } = await createSessionApp();
    const results = await Promise.allSettled(
      [REQUEST, { ...REQUEST, bookId: 'audio' }].map(sessions.startSession),
    );
    expect(results.map(({ reason }) => reason?.code)).toEqual([undefined, 'sessionAlreadyActive']);
    expect(await runSql('select book_id, start_page, blocked_app_count from sessions')).toEqual([
      ['print', 440, 3],
    ]);
  });

  test('refuses a length outside the configured range', async () => {
    const { sessions } = await createSessionApp({ configuration: { minSessionMinutes: 5 } });
    for (const plannedMinutes of [4, 241, 7.5, NaN]) {
      await expect(sessions.startSession({ ...REQUEST, plannedMinutes })).rejects.toMatchObject({
        code: 'sessionLengthInvalid',
        details: { min: 5, max: 240 },
      });
    }
  });

  test('asks for notifications once, and a refusal changes nothing else', async () => {
    const request = vi.fn(async () => false);
    const { sessions, getBlockedCount } = await createSessionApp({ permissions: { request } });
    await sessions.startSession(REQUEST);
    expect(getBlockedCount()).toBe(3);
    await sessions.endSession();
    await sessions.startSession({ ...REQUEST, plannedMinutes: 45 });
    expect(request.mock.calls).toEqual([['notifications']]);
    expect(await sessions.getPreferences()).toMatchObject({
      plannedMinutes: 45,
      isBlocking: true,
      selectedAppCount: 3,
    });
  });
});

describe('ending', () => {
  test('a session across midnight keeps its deadline and dates after travel', async () => {
    vi.stubEnv('TZ', 'Europe/London');
    const now = Date.parse('2026-06-15T23:50:00+01:00');
    const { sessions, clock, getSession } = await createSessionApp({ now });
    await sessions.startSession(REQUEST);
    clock.advanceTime(2 * DAY_MS);
    vi.stubEnv('TZ', 'America/Los_Angeles');
    await sessions.reconcileSession();
    expect(await getSession()).toMatchObject({
      endedAt: now + 25 * MINUTE_MS,
      startedOn: '2026-06-15',
      lastRanOn: '2026-06-16',
      isLogPending: true,
    });
  });

  test('a pause that expires after midnight belongs to the day it last ran', async () => {
    const now = new Date('2026-06-15T23:50:00').getTime();
    const { sessions, clock, getSession } = await createSessionApp({ now });
    await sessions.startSession({ ...REQUEST, plannedMinutes: 15 });
    clock.advanceTime(8 * MINUTE_MS);
    await sessions.pauseSession();
    clock.advanceTime(HOUR_MS);
    await sessions.resumeSession();
    expect(await getSession()).toMatchObject({
      endedAt: now + 23 * MINUTE_MS,
      readMs: 8 * MINUTE_MS,
      lastRanOn: '2026-06-15',
    });
  });

  test('an end that cannot be stored still unblocks, and is stored later', async () => {
    const { sessions, clock, runSql, getSession, getBlockedCount } = await createSessionApp();
    await sessions.startSession(REQUEST);
    clock.advanceTime(MINUTE_MS);
    await runSql('pragma query_only = on');
    await expect(sessions.endSession()).rejects.toThrow();
    await expect(sessions.reconcileSession()).rejects.toThrow();
    expect(getBlockedCount()).toBe(0);

    await runSql('pragma query_only = off');
    clock.advanceTime(MINUTE_MS);
    await sessions.reconcileSession();
    expect(await getSession()).toMatchObject({ state: 'ended', readMs: MINUTE_MS });
  });

  test('an end that cannot be stored survives a kill, and ends no later session', async () => {
    const { sessions, clock, runSql, getSession, getBlockedCount, relaunchApp } =
      await createSessionApp();
    await sessions.startSession(REQUEST);
    clock.advanceTime(MINUTE_MS);
    await runSql('pragma query_only = on');
    await expect(sessions.endSession()).rejects.toThrow();
    await expect(relaunchApp()).rejects.toThrow();
    expect(getBlockedCount()).toBe(0);

    await runSql('pragma query_only = off');
    clock.advanceTime(MINUTE_MS);
    await relaunchApp();
    expect(await getSession()).toMatchObject({ state: 'ended', readMs: MINUTE_MS });

    await sessions.startSession(REQUEST);
    await relaunchApp();
    expect(getBlockedCount()).toBe(3);
  });

  test('a database that fails to open unblocks', async () => {
    const { sessions, device, getBlockedCount } = await createSessionApp();
    await sessions.startSession(REQUEST);
    const openDatabase = () => Promise.reject(new Error('SQLITE_CORRUPT'));
    await expect(launchServices({ ...device, openDatabase })).rejects.toThrow();
    expect(getBlockedCount()).toBe(0);
  });

  test('a skipped log keeps the time read', async () => {
    const { sessions, clock, runSql } = await createSessionApp();
    await sessions.startSession(REQUEST);
    clock.advanceTime(MINUTE_MS);
    await sessions.endSession({ isLogSkipped: true });
    expect(await sessions.getCurrentSession()).toBeNull();
    expect(await runSql('select read_ms from sessions')).toEqual([[MINUTE_MS]]);
  });
});

describe('reconciling', () => {
  test('writes nothing when nothing has changed', async () => {
    const { sessions, clock, database } = await createSessionApp();
    await sessions.startSession(REQUEST);
    const listener = vi.fn();
    database.subscribe(listener);
    clock.advanceTime(MINUTE_MS);
    await sessions.reconcileSession();
    expect(listener).not.toHaveBeenCalled();
  });

  test('revocation leaves a plain session and discards the selection', async () => {
    const { sessions, screenTime } = await createSessionApp();
    await sessions.startSession(REQUEST);
    screenTime.setAuthorized(false);
    await sessions.reconcileSession();
    expect(await sessions.getCurrentSession()).toMatchObject({
      session: { state: 'running', blocking: false, blockedAppCount: 0 },
      blockingFailure: 'notAuthorized',
    });
    expect(await sessions.getPreferences()).toMatchObject({
      isBlocking: true,
      selectedAppCount: 0,
    });
  });

  test.each([
    { isBlocking: true, minutes: 10 },
    { isBlocking: true, minutes: 30 },
    { isBlocking: false, minutes: 10 },
    { isBlocking: false, minutes: 30 },
  ])(
    'counts $minutes minutes after a kill and a clock set back (blocking: $isBlocking)',
    async ({ isBlocking, minutes }) => {
      const { sessions, clock, getSession, relaunchApp } = await createSessionApp();
      await sessions.startSession({ ...REQUEST, isBlocking });
      clock.advanceTime(minutes * MINUTE_MS);
      for (const offsetMs of [-7 * MINUTE_MS, -DAY_MS]) {
        clock.shiftWallClock(offsetMs);
        await relaunchApp();
        expect(getTimeLeftMs(await getSession(), clock.now())).toBe(
          Math.max(0, 25 - minutes) * MINUTE_MS,
        );
      }
    },
  );

  test('the widget shows the finished session, and then the current book', async () => {
    const { sessions, clock, sessionStatus, getSession } = await createSessionApp();
    await sessions.startSession(REQUEST);
    clock.advanceTime(HOUR_MS);
    await sessions.reconcileSession();
    expect(sessionStatus.state.getState().status).toMatchObject({
      state: 'finished',
      timeReadMs: 25 * MINUTE_MS,
    });
    await sessions.dismissLog((await getSession()).id);
    for (const durationMs of [0, DAY_MS]) {
      clock.advanceTime(durationMs);
      await sessions.refreshStatus();
      expect(sessionStatus.state.getState().status).toMatchObject({
        state: 'idle',
        book: { id: 'print' },
        progressFraction: 0.5,
        progressLabel: 'Page 440 of 880',
        streakDayCount: 1,
        streakExpiresAtMs: new Date('2026-06-17T00:00:00').getTime(),
      });
    }
  });
});

test.each(deadlineVectors.scenarios)('fake screen time: $name', async ({ steps }) => {
  const { clock, screenTime } = createFakeDevice({
    createState: createMemoryState,
    getRealTime: () => 0,
  });
  answerPrompts(screenTime, () => 3);
  await screenTime.requestAuthorization();
  const { token } = await screenTime.presentAppPicker(null);
  for (const { action, wallMs, uptimeMs, expectedRemainingMs, ...request } of steps) {
    clock.state.setState({ elapsedOffsetMs: uptimeMs, wallOffsetMs: wallMs - uptimeMs });
    if (action === 'clear') await screenTime.clearBlock();
    if (action === 'apply') {
      const result = await screenTime
        .applyBlock({ ...request, selectionToken: token, bookTitle: 'Emma' })
        .catch((error) => error);
      expect(result.code).toBe(expectedRemainingMs === 0 ? 'ERR_DEADLINE_PASSED' : undefined);
    }
    expect(screenTime.getRemainingMs()).toBe(expectedRemainingMs);
    expect(screenTime.state.getState().blockedAppIds).toHaveLength(expectedRemainingMs > 0 ? 3 : 0);
  }
});

test('the countdown rounds up and shows hours from 60 minutes', () => {
  expect([0, 1, 59_001, HOUR_MS - 1000, HOUR_MS, 4 * HOUR_MS].map(formatCountdown)).toEqual([
    '0:00',
    '0:01',
    '1:00',
    '59:59',
    '1:00:00',
    '4:00:00',
  ]);
});

test('the length picker steps between its limits', () => {
  expect([1, 5, 85, 90, 240].map((minutes) => stepSessionMinutes(minutes, 1, 1))).toEqual([
    5, 10, 90, 105, 240,
  ]);
  expect([5, 10, 90, 105, 240].map((minutes) => stepSessionMinutes(minutes, -1, 5))).toEqual([
    5, 5, 85, 90, 225,
  ]);
});
