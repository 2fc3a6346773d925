/** Runs a `Steps` generator synchronously and returns its result. */
export function completeSteps(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
