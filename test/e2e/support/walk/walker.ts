import { expect } from '@playwright/test';
import { createRandom, pickItem } from '../../../../dev/random';
import { installFaultDetector } from '../faultDetector';
import { getRouteName } from '../routes';
import { installSettling, waitUntilSettled } from '../settling';
import { listFiles, TEXTS } from './inputs';
import { defineWalkAgent } from './pageAgent';

const RETURN_TIMEOUT_MS = 90_000;

/** Prepares the page of `app`, which has not launched yet, and returns the moves of a walk. */
export async function createWalker(app, seed) {
  const { page } = app;
  const random = createRandom(seed);
  const log = [];
  const useCounts = {};
  const stepCountsByRoute = new Map();
  const fileChoosers = [];

  await installSettling(page);
  await installFaultDetector(page);
  await page.addInitScript(defineWalkAgent);
  page.on('filechooser', (chooser) => fileChoosers.push(chooser));

  async function answerFileChooser(chooser) {
    const file = pickItem([...(await listFiles(getRouteName(page))), undefined], random);
    log.push(`choose the file ${file?.name ?? '(cancel)'}`);
    await (file ? chooser.setFiles(file) : chooser.element().dispatchEvent('cancel'));
  }

  async function settleApp() {
    await waitUntilSettled(page);
    while (fileChoosers.length > 0) {
      await answerFileChooser(fileChoosers.shift());
      await waitUntilSettled(page);
    }
    const [problem] = app.listProblems();
    if (problem) throw new Error(problem);
  }

  async function dragWithin({ left, right, top, bottom }) {
    await page.mouse.move(random(left, right), random(top, bottom));
    await page.mouse.down();
    if (random() < 0.5)
      await page.mouse.move(random(left, right), random(top, bottom), { steps: 4 });
    await page.mouse.up();
  }

  /** Taps, drags or fills a control of the phone or, with `excludedLabels`, of the panel. */
  async function operateControl(excludedLabels = undefined) {
    const isRepeated = random() < 0.15;
    const routeName = getRouteName(page);
    const routeStepCount = (stepCountsByRoute.get(routeName) ?? 0) + 1;
    stepCountsByRoute.set(routeName, routeStepCount);
    // The more of the walk a route has had, the sooner it is left.
    const exitWeight = 0.3 + (routeStepCount / (10 + log.length / 25)) ** 4;
    const control = await page.evaluate(
      (options) => globalThis.walkAgent.operateRandomControl(JSON.parse(options)),
      JSON.stringify({
        seed: String(random()),
        scope: excludedLabels ? 'Simulator' : routeName,
        exitWeight,
        texts: TEXTS,
        useCounts,
        excludedLabels,
        isRepeated,
      }),
    );
    if (!control) return;
    const { key, groupKey, value, bounds, isText } = control;
    for (const usedKey of [key, groupKey]) useCounts[usedKey] = (useCounts[usedKey] ?? 0) + 1;
    log.push(
      [key, JSON.stringify(value), isRepeated && '(twice or Enter)'].filter(Boolean).join(' '),
    );
    if (bounds) await dragWithin(bounds);
    if (isText && isRepeated) await page.keyboard.press('Enter');
  }

  /** Uses the mouse, so that an exit under an invisible layer does not count as a way back. */
  async function pressExit() {
    await settleApp();
    const exit = await page.evaluate(() => globalThis.walkAgent.findExit());
    if (!exit) return `no exit on ${page.url()}`;
    if (exit.isAtLibrary) return 'Library';
    log.push(`leave ${getRouteName(page)} by ${exit.label}`);
    await page.mouse.click(
      exit.bounds.x + exit.bounds.width / 2,
      exit.bounds.y + Math.min(exit.bounds.height / 2, 50),
    );
    return `${exit.label} on ${page.url()}`;
  }

  const returnToLibrary = () =>
    expect.poll(pressExit, { intervals: [0], timeout: RETURN_TIMEOUT_MS }).toBe('Library');
  const hasExit = () => page.evaluate(() => globalThis.walkAgent.hasExit());

  return { random, log, stepCountsByRoute, settleApp, operateControl, returnToLibrary, hasExit };
}
