import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/localDate';
import { pickItem } from '../../../../dev/random';
import { NETWORK_MODES } from '../../../../dev/fakes/network';
import { getRoutePath, ROUTE_NAMES } from '../routes';

/** Panel buttons that reload the page, hide the app or have an event of their own. */
const EXCLUDED_PANEL_LABELS = [
  'Home',
  'Kill Hushleaf',
  'Reboot',
  'Load sample library',
  'Switch to a new phone',
  'Reset',
  'Damage database',
];

/** Links to one of the least walked routes. An empty library is filled first. */
export async function followLink(app, walker) {
  const getStepCount = (name) => walker.stepCountsByRoute.get(name) ?? 0;
  const routeNames = ROUTE_NAMES.filter((name) => name !== 'Onboarding').sort(
    (first, second) => getStepCount(first) - getStepCount(second),
  );
  const routeName = pickItem(routeNames.slice(0, 5), walker.random);
  const pickId = async (table, order) => {
    const rows = await app.runSql(`select id from ${table} order by ${order}, rowid limit 5`);
    return pickItem(rows, walker.random)?.[0];
  };
  if (!(await pickId('books', 'title'))) {
    await app.pressPanelButton('Load sample library');
    await walker.settleApp();
  }
  const path = getRoutePath(routeName, {
    bookId: await pickId('books', `shelf <> 'reading'`),
    readId: (await pickId('reads', 'status')) ?? 'deleted',
    year: pickItem([2026, 2025, 1999], walker.random),
    source: pickItem(['file', 'cloud'], walker.random),
  });
  walker.log.push(`open the link ${path}`);
  await app.openLink(path);
}

async function killApp(app, { log, random }) {
  const label = pickItem(['Kill Hushleaf', 'Reboot'], random);
  log.push(`${label}, then reopen`);
  await app.pressReloadingButton(label);
  await app.reopenApp();
}

async function advanceClock(app, { log, random }) {
  const durationMs = pickItem(
    [MINUTE_MS, 16 * MINUTE_MS, 5 * HOUR_MS, DAY_MS, 70 * DAY_MS],
    random,
  );
  const isInBackground = random() < 0.5;
  log.push(`let ${durationMs / MINUTE_MS} min pass${isInBackground ? ' in the background' : ''}`);
  if (isInBackground) await setProcess(app, 'background');
  await app.advanceTime(durationMs);
  await setProcess(app, 'foreground');
}

const setProcess = (app, process) =>
  app.page.evaluate((state) => globalThis.hushleaf.device.lifecycle.state.setState(state), {
    process,
  });

async function setClockBack(app, { log, random }) {
  const durationMs = pickItem([HOUR_MS, 3 * DAY_MS], random);
  log.push(`set the clock back ${durationMs / HOUR_MS} h`);
  await app.page.evaluate(
    (offsetMs) => globalThis.hushleaf.device.clock.shiftWallClock(offsetMs),
    -durationMs,
  );
}

async function changeNetwork(app, { log, random }) {
  const mode = pickItem(
    Object.keys(NETWORK_MODES).filter((name) => name !== 'wifi'),
    random,
  );
  log.push(`set the network to ${mode}`);
  await app.setNetwork(mode);
}

/** Ends the faults that would otherwise keep the walk out of whole features. */
async function clearFaults(app, { log }) {
  log.push('restore the network and the permissions');
  await app.page.evaluate(() => {
    const { network, permissions, screenTime, textRecognition } = globalThis.hushleaf.device;
    network.state.setState({ mode: 'wifi' });
    permissions.state.setState({ camera: true, microphone: true });
    textRecognition.state.setState({ mode: 'normal' });
    screenTime.state.setState({ isRegistrationFailing: false });
    if (screenTime.state.getState().authorization === 'denied') screenTime.setAuthorized(true);
  });
}

const changeDevice = (_app, walker) => walker.operateControl(EXCLUDED_PANEL_LABELS);
const returnToLibrary = (_app, walker) => walker.returnToLibrary();

const EVENTS = [
  followLink,
  followLink,
  killApp,
  advanceClock,
  advanceClock,
  setClockBack,
  changeNetwork,
  clearFaults,
  clearFaults,
  changeDevice,
  changeDevice,
  changeDevice,
  returnToLibrary,
];

/** Yields the events in shuffled rounds, so that a short walk meets every kind. */
export function* generateEvents(random) {
  for (;;) {
    const remaining = [...EVENTS];
    while (remaining.length > 0)
      yield* remaining.splice(Math.floor(random(0, remaining.length)), 1);
  }
}
