import { writeFileSync } from 'node:fs';
import { findInvariantViolations } from '../support/invariants';
import { expect, test } from './support/fixtures';
import { ROUTE_NAMES } from './support/routes';
import { followLink, generateEvents } from './support/walk/events';
import { createWalker } from './support/walk/walker';

// A long walk: WALK_STEP_COUNT=2000 WALK_SEED=anything npx playwright test randomWalk
const STEP_COUNT = Number(process.env.WALK_STEP_COUNT ?? 90);
const SEED = process.env.WALK_SEED ?? 'hushleaf';
const STEPS_PER_EVENT = 7;
const STEPS_PER_INVARIANT_CHECK = 25;

async function hasUnownedBlock(app) {
  const isBlocking = await app.panel.getByText('Blocked: nothing').isHidden();
  const sessions = await app.runSql(`select id from sessions where blocking and state <> 'ended'`);
  return isBlocking && sessions.length === 0;
}

async function expectInvariants(app) {
  expect(await findInvariantViolations(app.runSql)).toEqual([]);
  await expect.poll(() => hasUnownedBlock(app), 'apps blocked without a session').toBe(false);
}

async function runWalk(app, walker) {
  const events = generateEvents(walker.random);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await walker.operateControl();
    if (step % STEPS_PER_EVENT === 0) {
      await walker.settleApp();
      await events.next().value(app, walker);
    }
    await walker.settleApp();
    if (!(await walker.hasExit())) await walker.returnToLibrary();
    if (step % STEPS_PER_INVARIANT_CHECK === 0) await expectInvariants(app);

    // A walk that falls behind the pace that would reach most routes is sent to a new one.
    if (walker.stepCountsByRoute.size < ((ROUTE_NAMES.length - 2) * step) / STEP_COUNT) {
      await followLink(app, walker);
      await walker.settleApp();
    }
  }
  await walker.returnToLibrary();
}

test(`a random walk of ${STEP_COUNT} steps with the seed "${SEED}" finds no fault`, async ({
  app,
}, testInfo) => {
  test.setTimeout(testInfo.timeout + STEP_COUNT * 3_000);
  // An unknown ISBN, an exhausted quota and an offline store.
  app.allowConsoleError(/status of (404|429|503)/);
  const walker = await createWalker(app, SEED);
  await app.launchApp({ isOnboardingDone: false });
  await walker.settleApp();

  try {
    await runWalk(app, walker);
  } catch (error) {
    throw new Error(`The walk failed after:\n${walker.log.slice(-15).join('\n')}`, {
      cause: error,
    });
  } finally {
    writeFileSync(testInfo.outputPath('walk.log'), walker.log.join('\n'));
  }
  await expectInvariants(app);
  expect(await app.runSql('pragma integrity_check')).toEqual([['ok']]);
  expect(walker.stepCountsByRoute.size).toBeGreaterThan(ROUTE_NAMES.length * 0.7);
});
