/**
 * A pure computation that can be suspended. It yields its progress, from 0 to 1, every few
 * milliseconds, and returns `Result`.
 */
export type Steps<Result> = Generator<number, Result, void>;

export const ITEMS_PER_STEP = 200;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index] as Item, index);
    if ((index + 1) % ITEMS_PER_STEP === 0) yield index / items.length;
  }
}

/** Maps the progress of `steps` to the range `from` to `to`. */
export function* scaleSteps<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}
