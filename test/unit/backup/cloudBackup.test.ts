import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { selectExpiredBackups } from '@/domain/backup/cloudBackups';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { appSettings } from '@/domain/settings';
import { buildCompleteLibrary } from '../../../dev/sample/completeLibrary';
import { createBackupTestApp } from './backupTestApp';

const createApp = () => createBackupTestApp(buildCompleteLibrary('old'));
const getUploadCount = (app) => app.device.cloudStorage.state.getState().uploadCount;
const setCloudMode = (app, mode) => app.device.cloudStorage.state.setState({ mode });
const listNames = async (app) => (await app.backup.listCloudBackups()).map(({ name }) => name);
const changeLibrary = (app) => app.runSql('update goals set target_books = target_books + 1');

/** Returns whether an automatic backup uploads after `durationMs`. */
async function isUploadedAfter(app, durationMs) {
  const previousCount = getUploadCount(app);
  app.device.clock.advanceTime(durationMs);
  await app.backup.runAutomaticBackup();
  return getUploadCount(app) > previousCount;
}

/** Creates a new phone whose cloud account holds what that of `app` holds. */
async function createNextPhone({ device }, library?) {
  const nextApp = await createBackupTestApp(library, { now: device.clock.now() + MINUTE_MS });
  nextApp.device.cloudStorage.state.setState(device.cloudStorage.state.getState());
  for (const [path, blob] of device.files.blobs) {
    if (path.startsWith('account:')) nextApp.device.files.blobs.set(path, blob);
  }
  return nextApp;
}

describe('automatic backup', () => {
  test('uploads only a changed library, at most hourly', async () => {
    const app = await createApp();
    expect(await isUploadedAfter(app, 0)).toBe(true);
    await app.services.settings.setValue(appSettings.cloudAiEnabled, true);
    expect(await isUploadedAfter(app, 2 * DAY_MS)).toBe(false);
    await changeLibrary(app);
    expect(await isUploadedAfter(app, 0)).toBe(true);
    await changeLibrary(app);
    expect(await isUploadedAfter(app, 59 * MINUTE_MS)).toBe(false);
    expect(await isUploadedAfter(app, MINUTE_MS)).toBe(true);
    await changeLibrary(app);
    app.device.clock.shiftWallClock(-365 * DAY_MS);
    expect(await isUploadedAfter(app, 0)).toBe(true);
  });

  test('notices a change to any backed-up table, the background, or a lost cloud file', async () => {
    const app = await createApp();
    await app.backup.backUpNow();
    for (const table of [
      'book_tags',
      'progress_entries',
      'sessions',
      'reads',
      'notes',
      'quotes',
      'voice_notes',
      'goals',
    ]) {
      await app.runSql(`delete from ${table}`);
      expect(await isUploadedAfter(app, HOUR_MS), table).toBe(true);
    }
    await app.services.settings.setValue(appSettings.background, 'walnut');
    expect(await isUploadedAfter(app, HOUR_MS)).toBe(true);
    app.device.cloudStorage.state.setState({ files: [] });
    expect(await isUploadedAfter(app, HOUR_MS)).toBe(true);
  });

  test('skips an empty library and obeys the switch, which "Back up now" ignores', async () => {
    const emptyApp = await createBackupTestApp();
    expect(await isUploadedAfter(emptyApp, 0)).toBe(false);
    await expect(emptyApp.backup.backUpNow()).rejects.toMatchObject({ code: 'backupEmptyLibrary' });

    const app = await createApp();
    await app.services.settings.setValue(appSettings.backupEnabled, false);
    expect(await isUploadedAfter(app, 0)).toBe(false);
    await app.backup.backUpNow();
    await app.backup.backUpNow();
    expect(getUploadCount(app)).toBe(2);
  });

  test.each([
    ['signedOut', 'signedOut', 'cloudStorageSignedOut'],
    ['unreachable', 'unreachable', 'cloudStorageUnreachable'],
    ['full', 'full', 'cloudStorageFull'],
  ])('records that the cloud is %s and retries at once', async (mode, problem, code) => {
    const app = await createApp();
    setCloudMode(app, mode);
    await app.backup.runAutomaticBackup();
    expect(await app.backup.getCloudStatus()).toMatchObject({ problem, lastUpload: null });
    await expect(app.backup.backUpNow()).rejects.toMatchObject({ code });

    setCloudMode(app, 'available');
    expect(await listNames(app)).toEqual([]);
    expect(await isUploadedAfter(app, 1)).toBe(true);
    expect(await app.backup.getCloudStatus()).toMatchObject({
      problem: null,
      lastUpload: { bookCount: 2, mediaCount: 4 },
    });
    expect(app.device.cloudStorage.state.getState().files).toHaveLength(1);
  });

  test('queues at most two stalled uploads, and does not repeat one that iCloud finished', async () => {
    const app = await createApp();
    await app.backup.backUpNow();
    const [name] = await listNames(app);
    await changeLibrary(app);
    setCloudMode(app, 'stalled');
    for (let index = 0; index < 4; index++) await isUploadedAfter(app, HOUR_MS);
    expect(await app.backup.getCloudStatus()).toMatchObject({
      problem: 'unreachable',
      lastUpload: { name },
    });
    expect(await listNames(app)).toEqual([name]);
    expect(app.device.cloudStorage.state.getState().files).toHaveLength(3);

    const createdAt = app.device.clock.now();
    setCloudMode(app, 'available');
    expect(await isUploadedAfter(app, DAY_MS)).toBe(false);
    expect(await app.backup.getCloudStatus()).toMatchObject({
      problem: null,
      lastUpload: { createdAt },
    });
  });

  test('completes in the background, where Android fires no timer', async () => {
    const app = await createApp();
    let elapsedMs = 0;
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const clockSpy = vi.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 100));
    onTestFinished(() => {
      clockSpy.mockRestore();
      vi.useRealTimers();
    });
    app.device.lifecycle.state.setState({ process: 'background' });
    expect(await isUploadedAfter(app, 0)).toBe(true);
  });

  test('never opens Google’s consent screen by itself', async () => {
    const app = await createApp();
    app.device.cloudStorage.state.setState({ provider: 'googleDrive' });
    expect(await isUploadedAfter(app, 0)).toBe(false);
    expect(await app.backup.getCloudStatus()).toMatchObject({ problem: 'consentRequired' });
    await app.backup.connectCloud();
    expect(await isUploadedAfter(app, 0)).toBe(true);
  });

  test('uploads more than 20 MB only daily and on Wi-Fi', async () => {
    const app = await createApp();
    const { files, network } = app.device;
    await app.backup.backUpNow();
    await files.writeBytes('media/long.m4a', new Uint8Array(15_100_000));
    await app.runSql("update voice_notes set file_uri = 'media/long.m4a'");
    expect(await isUploadedAfter(app, 23 * HOUR_MS)).toBe(false);
    network.state.setState({ mode: 'cellular' });
    expect(await isUploadedAfter(app, HOUR_MS)).toBe(false);
    expect(await app.backup.getCloudStatus()).toMatchObject({ problem: 'waitingForWifi' });
    network.state.setState({ mode: 'wifi' });
    expect(await isUploadedAfter(app, 0)).toBe(true);
  });
});

describe('generations', () => {
  /** Uploads every `intervalMs` for `dayCount` days, and returns the files left, newest first. */
  function simulateUploads(
    initialFiles,
    { intervalMs = DAY_MS, dayCount, startMs = initialFiles[0]?.createdAt ?? 0, ...counts },
  ) {
    let series = [...initialFiles].reverse();
    for (let elapsedMs = intervalMs; elapsedMs <= dayCount * DAY_MS; elapsedMs += intervalMs) {
      series.push({
        createdAt: startMs + elapsedMs,
        bookCount: 500,
        mediaCount: 500,
        isUploaded: true,
        ...counts,
      });
      const expiredFiles = selectExpiredBackups(series);
      series = series.filter((file) => !expiredFiles.includes(file));
    }
    return series.reverse();
  }

  test.each([1, 7, 24])('are a day, a week and a month old with uploads every %i h', (hours) => {
    const schedule = { intervalMs: hours * HOUR_MS };
    let files = simulateUploads([], { ...schedule, dayCount: 40 });
    for (let day = 0; day < 60; day++) {
      files = simulateUploads(files, { ...schedule, dayCount: 1 });
      const agesInDays = files.map((file) => (files[0].createdAt - file.createdAt) / DAY_MS);
      expect(agesInDays.length).toBeLessThanOrEqual(5);
      for (const [min, max] of [
        [0.01, 7],
        [1, 30],
        [30, 60],
      ]) {
        expect(
          agesInDays.some((age) => age >= min && age <= max),
          `${agesInDays}`,
        ).toBe(true);
      }
    }
  });

  test.each(['bookCount', 'mediaCount'])('include the largest while %s is under half', (field) => {
    const files = simulateUploads([], { dayCount: 3 });
    expect(simulateUploads(files, { dayCount: 200, [field]: 3 }).at(-1)).toEqual(files[0]);
  });

  test('dated in the future are kept until another is a week old', () => {
    const files = simulateUploads([], { startMs: 365 * DAY_MS, dayCount: 40 });
    const laterFiles = simulateUploads(files, { startMs: 0, dayCount: 7 });
    expect(laterFiles).toEqual(expect.arrayContaining(files));
    expect(simulateUploads(laterFiles, { dayCount: 1 })).not.toContain(files[0]);
  });

  test('count only the media files that they hold', async () => {
    const app = await createApp();
    await app.device.files.deleteFile('media/old-voice.m4a');
    await app.backup.backUpNow();
    expect(await app.backup.listCloudBackups()).toMatchObject([{ mediaCount: 3 }]);
  });

  test('newer than a database that the system rolled back are never expired', async () => {
    const app = await createApp();
    await app.backup.backUpNow();
    const oldSettings = await app.runSql('select * from settings');
    await changeLibrary(app);
    await isUploadedAfter(app, HOUR_MS);
    const [newestName] = await listNames(app);
    for (const row of oldSettings) await app.runSql('replace into settings values (?, ?)', row);
    expect(await isUploadedAfter(app, HOUR_MS)).toBe(true);
    expect(await listNames(app)).toContain(newestName);
  });

  test('of a deleted library are never expired by the next one', async () => {
    const app = await createApp();
    await app.backup.backUpNow();
    const [oldName] = await listNames(app);
    await app.backup.deleteAllData();
    await app.seedLibrary(buildCompleteLibrary('new').records);
    for (let index = 0; index < 4; index++) {
      await changeLibrary(app);
      expect(await isUploadedAfter(app, 40 * DAY_MS)).toBe(true);
    }
    expect(await listNames(app)).toEqual([expect.any(String), expect.any(String), oldName]);
  });
});

describe('a new phone', () => {
  test('is offered the backup before its first upload, and never replaces it', async () => {
    const app = await createApp();
    await app.backup.backUpNow();
    const [name] = await listNames(app);
    const nextApp = await createNextPhone(app, buildCompleteLibrary('new'));
    setCloudMode(nextApp, 'unreachable');
    expect(await nextApp.backup.runAutomaticBackup()).toBeNull();
    setCloudMode(nextApp, 'available');
    expect(await nextApp.backup.runAutomaticBackup()).toMatchObject({
      name,
      isFromThisPhone: false,
    });
    expect(getUploadCount(nextApp)).toBe(1);

    await nextApp.backup.dismissRestoreOffer();
    for (let index = 0; index < 3; index++) {
      await changeLibrary(nextApp);
      expect(await isUploadedAfter(nextApp, 40 * DAY_MS)).toBe(true);
    }
    await nextApp.backup.applyRestore(await nextApp.backup.prepareRestore({ kind: 'cloud', name }));
    expect(await nextApp.dumpLibrary()).toEqual(await app.dumpLibrary());
  });

  test('that received the database from the system writes its own files', async () => {
    const app = await createApp();
    await app.backup.backUpNow();
    await app.device.secureStorage.removeItem('installId');
    expect(await isUploadedAfter(app, 1)).toBe(true);
    expect((await app.backup.listCloudBackups()).map((file) => file.isFromThisPhone)).toEqual([
      true,
      false,
    ]);
  });
});
