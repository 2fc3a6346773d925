import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/localDate';
import { scenarios } from '../fixtures/deadline-vectors.json';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { compileKotlin, compileSwift } from './support/compilers';

const temporaryDirectory = createTemporaryDirectory();
const runners = {};

const formatStep = (step) =>
  [step.action, step.wallMs, step.uptimeMs, step.unlockAtMs, step.maxRemainingMs].join(' ');

const runSteps = (language, steps) => runners[language](steps.map(formatStep)).map(Number);

beforeAll(async () => {
  [runners.Swift, runners.Kotlin] = await Promise.all([
    compileSwift(
      [
        'modules/screen-time/ios/BlockDeadline.swift',
        'modules/screen-time/ios/UnlockInterval.swift',
        'test/native/runners/DeadlineRunner.swift',
      ],
      temporaryDirectory,
    ),
    compileKotlin(
      [
        'modules/screen-time/android/src/main/java/app/hushleaf/screentime/BlockDeadline.kt',
        'test/native/runners/DeadlineRunner.kt',
      ],
      temporaryDirectory,
    ),
  ]);
});

describe.each(['Swift', 'Kotlin'])('%s deadline', (language) => {
  test.each(scenarios)('$name', ({ steps }) => {
    expect(runSteps(language, steps)).toEqual(steps.map((step) => step.expectedRemainingMs));
  });
});

test('Swift and Kotlin agree, and no clock change makes a block outlast its plan', () => {
  const event = fc.record({
    action: fc.constantFrom('apply', 'read'),
    elapsedMs: fc.nat(10 * MINUTE_MS),
    clockOffsetMs: fc.oneof(fc.constant(0), fc.integer({ min: -1e9, max: 10 * MINUTE_MS })),
  });
  const session = fc.record({
    plannedMs: fc.integer({ min: MINUTE_MS, max: 240 * MINUTE_MS }),
    events: fc.array(event, { minLength: 1, maxLength: 20 }),
  });
  const startMs = Date.UTC(2027, 0, 7);
  const steps = fc.sample(session, { seed: 3, numRuns: 2000 }).flatMap(({ plannedMs, events }) => {
    let uptimeMs = 0;
    const startEvents = ['clear', 'apply'].map((action) => ({ action }));
    return [...startEvents, ...events].map(({ action, elapsedMs = 0, clockOffsetMs = 0 }) => {
      uptimeMs += elapsedMs;
      const wallMs = startMs + uptimeMs + clockOffsetMs;
      return {
        action,
        wallMs,
        uptimeMs,
        unlockAtMs: startMs + plannedMs,
        maxRemainingMs: plannedMs,
      };
    });
  });

  const remainingMs = runSteps('Swift', steps);
  expect(remainingMs).toHaveLength(steps.length);
  expect(runSteps('Kotlin', steps)).toEqual(remainingMs);
  expect(
    steps.filter(
      (step, index) => remainingMs[index] > Math.max(0, step.maxRemainingMs - step.uptimeMs),
    ),
  ).toEqual([]);
});

describe.each(['Europe/London', 'America/New_York', 'Asia/Kathmandu'])(
  'iOS unlock intervals in %s',
  (timeZone) => {
    test('cover the present, last at least 15 minutes and end at the deadline', () => {
      // Midnight, and both daylight-saving transitions in Europe and North America.
      const days = ['2027-12-31', '2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07'];
      const steps = days.flatMap((day) =>
        Array.from(
          { length: 144 },
          (_, index) => Date.parse(day) + index * 10 * MINUTE_MS + 250,
        ).flatMap((wallMs) =>
          [1, 5 * MINUTE_MS, 240 * MINUTE_MS].map((durationMs) => ({
            action: 'apply',
            wallMs,
            uptimeMs: 0,
            unlockAtMs: wallMs + durationMs,
            maxRemainingMs: durationMs,
          })),
        ),
      );
      const lines = runners.Swift(
        steps.flatMap((step) => [formatStep(step), `intervals ${timeZone}`]),
      );

      const formatTime = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'medium' }).format;
      steps.forEach((step, index) => {
        const startSeconds = Math.floor(step.wallMs / 1000) - 16 * 60;
        const unlockSeconds = Math.ceil(step.unlockAtMs / 1000);
        expect(lines[index * 2 + 1].split(',')).toEqual([
          `unlock.${unlockSeconds} ${startSeconds} ${unlockSeconds} required`,
          `fallback.${unlockSeconds} ${startSeconds} ${unlockSeconds + 5 * 60}`,
          `timeOfDay.${unlockSeconds} ${formatTime(startSeconds * 1000)} ${formatTime(unlockSeconds * 1000)}`,
        ]);
      });
    });
  },
);
