const PERFORMED_WORK_FLAG = 1;

/**
 * Installs React's DevTools hook before the page loads. Each component of the app that renders
 * then increments `globalThis.renderCounts.timer` if it lies in a timer, and `.other` if not.
 */
export function installRenderRecorder(page) {
  return page.addInitScript((performedWorkFlag) => {
    globalThis.renderCounts = { timer: 0, other: 0 };

    function findElement(fiber) {
      let current = fiber;
      while (current.child && typeof current.type !== 'string') current = current.child;
      while (current && typeof current.type !== 'string') current = current.return;
      return current?.stateNode;
    }

    function visitFiber(fiber) {
      const element = fiber.flags & performedWorkFlag ? findElement(fiber) : null;
      if (element?.closest('[data-testid=app]')) {
        globalThis.renderCounts[element.closest('[role=timer]') ? 'timer' : 'other']++;
      }
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
    }

    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: (_rendererId, root) => visitFiber(root.current),
    };
  }, PERFORMED_WORK_FLAG);
}

/** Returns the renders and SQL statements between now and the timer's second change of text. */
export function recordTimerTicks(timer) {
  return timer.evaluate(async (element) => {
    const initialStatementCount = globalThis.hushleaf.getStatementCount();
    globalThis.renderCounts = { timer: 0, other: 0 };
    for (let tickIndex = 0; tickIndex < 2; tickIndex++) {
      const text = element.textContent;
      while (element.textContent === text) await new Promise((resolve) => setTimeout(resolve, 50));
    }
    return {
      statementCount: globalThis.hushleaf.getStatementCount() - initialStatementCount,
      hasTimerRendered: globalThis.renderCounts.timer > 0,
      otherRenderCount: globalThis.renderCounts.other,
    };
  });
}
