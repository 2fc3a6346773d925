import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { openNodeConnection } from '../../../dev/node/sqlite';
import { createTestApp } from '../../support/testApp';
import { runSequence } from './support/runSequence';
import { sequenceArbitrary } from './support/sequenceArbitrary';
import { buildSessionLibrary } from './support/sessionFixture';

const SEQUENCE_COUNT = Number(process.env.SESSION_SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.SESSION_SEED ?? 1);

// The sequences assign TZ; this restores it.
vi.stubEnv('TZ', 'UTC');
afterAll(() => void vi.unstubAllEnvs());

async function createProperty(mutation) {
  const connection = openNodeConnection();
  await (await createTestApp({ connection })).seedLibrary(buildSessionLibrary());
  return fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    await runSequence(connection, sequence, mutation);
    // SQLite's prepared statements are finalized only when the event loop turns.
    await new Promise(setImmediate);
  });
}

test(
  `${SEQUENCE_COUNT} random sequences with kills and faults keep every blocking rule`,
  { timeout: 120_000 + SEQUENCE_COUNT * 500 },
  async () => fc.assert(await createProperty(), { seed: SEED, numRuns: SEQUENCE_COUNT }),
);

test.each([
  {
    defect: 'no unlock registration',
    expectedRule: /every block has a registered unlock/,
    alterScreenTime(screenTime) {
      const { applyBlock, state } = screenTime;
      screenTime.applyBlock = (request) =>
        applyBlock(request).finally(() => state.setState({ isUnlockRegistered: false }));
    },
  },
  {
    defect: 'no reconciliation',
    expectedRule: /blocking matches the session|an expired session has ended|time left is within/,
    alterService(sessions) {
      sessions.reconcileSession = sessions.refreshStatus;
    },
  },
  {
    defect: 'no unblocking at an early end',
    expectedRule: /blocking matches the session/,
    alterScreenTime(screenTime) {
      screenTime.clearBlock = async () => undefined;
    },
  },
])('the sequences fail with $defect', async ({ expectedRule, ...mutation }) => {
  const result = await fc.check(await createProperty(mutation), {
    seed: 1,
    numRuns: 150,
    endOnFailure: true,
  });
  expect(result.errorInstance?.message).toMatch(expectedRule);
});
