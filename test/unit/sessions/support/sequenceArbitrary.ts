import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';

/** Noon, just before midnight and New Year, and just before each daylight-saving transition. */
const STARTS = [
  ['UTC', '2026-06-15T12:00:00Z'],
  ['Asia/Kathmandu', '2026-06-15T23:52:00+05:45'],
  ['America/Los_Angeles', '2026-12-31T23:58:00-08:00'],
  ['Europe/London', '2026-03-29T00:50:00Z'],
  ['Europe/London', '2026-10-25T00:50:00Z'],
  ['America/Santiago', '2026-09-06T03:55:00Z'],
];
const TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Australia/Lord_Howe', 'UTC'];

const createFault = (kind, maxStepIndex) =>
  fc.record({ kind: fc.constant(kind), stepIndex: fc.nat(maxStepIndex) });
const fault = fc.oneof(
  { weight: 6, arbitrary: fc.constant(null) },
  createFault('kill', 30),
  createFault('native', 5),
  createFault('write', 5),
);

const createCommand = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const startCommand = createCommand('start', 6, {
  fault,
  bookId: fc.constantFrom('print', 'print', 'print', 'audio', 'audio', 'unread'),
  plannedMinutes: fc.oneof(
    fc.constantFrom(1, 5, 15, 25, 238, 240),
    fc.integer({ min: 1, max: 240 }),
  ),
  isBlocking: fc.constantFrom(true, true, true, false),
});

const command = fc.oneof(
  startCommand,
  createCommand('pause', 5, { fault }),
  createCommand('resume', 4, { fault }),
  createCommand('extend', 3, { fault }),
  createCommand('end', 3, { fault }),
  createCommand('reconcile', 5, { fault }),
  createCommand('retryBlocking', 2, { fault }),
  createCommand('kill', 2),
  createCommand('reboot', 1),
  createCommand('revokeAuthorization', 1),
  createCommand('selectApps', 2, { appCount: fc.integer({ min: 1, max: 50 }) }),
  createCommand('setRegistrationFailing', 1, { isFailing: fc.constantFrom(false, false, true) }),
  createCommand('advanceTime', 10, {
    durationMs: fc.oneof(
      fc.integer({ min: 1, max: 10 * MINUTE_MS }),
      fc.constantFrom(1, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS, 25 * MINUTE_MS, HOUR_MS, DAY_MS),
    ),
  }),
  createCommand('setTimeZone', 1, { timeZone: fc.constantFrom(...TIME_ZONES) }),
  createCommand('shiftClock', 1, {
    offsetMs: fc.constantFrom(
      -1000,
      -3 * MINUTE_MS,
      -HOUR_MS,
      -400 * DAY_MS,
      3 * MINUTE_MS,
      DAY_MS,
    ),
  }),
);

export const sequenceArbitrary = fc.record({
  start: fc.constantFrom(...STARTS),
  commands: fc
    .tuple(startCommand.arbitrary, fc.array(command, { maxLength: 24, size: 'max' }))
    .map((commands) => commands.flat()),
});
