import { beforeAll, expect, test } from 'vitest';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { compileSwift } from './support/compilers';

const DEADLINE_MS = Date.UTC(2027, 0, 8);
const temporaryDirectory = createTemporaryDirectory();

const book = { id: 'b1', title: '吾輩は猫である', author: null, spineColor: '#2f6f5e' };
const session = { book, plannedMs: 5_400_000, blockedAppCount: 3 };
const running = { ...session, state: 'running', endsAtMs: DEADLINE_MS };
const paused = { ...session, state: 'paused', remainingMs: 3_661_500, unlockAtMs: DEADLINE_MS };
const idle = {
  state: 'idle',
  book,
  progressFraction: 0.29,
  progressLabel: 'Page 29 of 100',
  streakDayCount: 12,
  streakExpiresAtMs: DEADLINE_MS,
};
const emptyShelf = { ...idle, book: null, progressFraction: null, progressLabel: null };

let runStatuses;
beforeAll(async () => {
  runStatuses = await compileSwift(
    [
      'modules/session-status/ios/SessionStatus.swift',
      'targets/widget/StatusText.swift',
      'test/native/runners/StatusRunner.swift',
    ],
    temporaryDirectory,
  );
});

test.each([
  [
    'a running session',
    running,
    'countdown | 3 apps blocked | hushleaf://session',
    '90 min | Log your progress | hushleaf://session',
  ],
  [
    'a plain session',
    { ...running, blockedAppCount: 0 },
    'countdown | Reading | hushleaf://session',
    '90 min | Log your progress | hushleaf://session',
  ],
  [
    'a paused session',
    { ...paused, blockedAppCount: 1 },
    '1:01:02 | Paused · 1 app blocked | hushleaf://session',
    '28 min | Log your progress | hushleaf://session',
  ],
  [
    'a finished session',
    { state: 'finished', book, timeReadMs: 59_000 },
    'Done | Log your progress | hushleaf://session',
    'Done | Log your progress | hushleaf://session',
  ],
  [
    'the current book',
    idle,
    '29% | Page 29 of 100 | streak 12 | hushleaf://books/b1',
    '29% | Page 29 of 100 | hushleaf://books/b1',
  ],
  [
    'an empty shelf',
    emptyShelf,
    'Tap to open your library | streak 12',
    'Tap to open your library',
  ],
])('the iOS widget shows %s before and at its deadline', (_name, status, ...expectedLines) => {
  const lines = [DEADLINE_MS - 1, DEADLINE_MS].map((nowMs) => `${nowMs} ${JSON.stringify(status)}`);
  expect(runStatuses(lines)).toEqual(expectedLines);
});
