/** Runs in the page before the app, and defines `globalThis.waitUntilSettled`. */
function defineWaitUntilSettled() {
  /** Debounces and sheet transitions are shorter; toasts, clocks and request timeouts are longer. */
  const MAX_TRACKED_DELAY_MS = 400;
  const QUIET_FRAME_COUNT = 3;
  const TIMEOUT_MS = 15_000;
  const pendingTasks = new Set();
  let changeCount = 0;

  const { setTimeout, clearTimeout, fetch } = globalThis;
  const { send } = XMLHttpRequest.prototype;
  Object.assign(globalThis, {
    setTimeout(callback, delayMs = 0, ...args) {
      const id = setTimeout(() => {
        pendingTasks.delete(id);
        callback(...args);
      }, delayMs);
      if (delayMs <= MAX_TRACKED_DELAY_MS) pendingTasks.add(id);
      return id;
    },
    clearTimeout(id) {
      pendingTasks.delete(id);
      clearTimeout(id);
    },
    fetch(resource, options) {
      const response = fetch(resource, options);
      pendingTasks.add(response);
      return response.finally(() => pendingTasks.delete(response));
    },
  });
  XMLHttpRequest.prototype.send = function sendTracked(body) {
    pendingTasks.add(this);
    this.addEventListener('loadend', () => pendingTasks.delete(this));
    send.call(this, body);
  };
  new MutationObserver(() => changeCount++).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden', 'aria-busy', 'aria-disabled'],
  });

  globalThis.waitUntilSettled = async () => {
    const { getStatementCount, isStatementRunning } = globalThis.hushleaf;
    const deadline = performance.now() + TIMEOUT_MS;
    let quietFrameCount = 0;
    while (quietFrameCount < QUIET_FRAME_COUNT && performance.now() < deadline) {
      const initialCount = changeCount + getStatementCount();
      await new Promise(requestAnimationFrame);
      const isIdle = pendingTasks.size === 0 && !isStatementRunning();
      const isUnchanged = changeCount + getStatementCount() === initialCount;
      quietFrameCount = isIdle && isUnchanged ? quietFrameCount + 1 : 0;
    }
  };
}

/** Call it before the app launches. */
export const installSettling = (page) => page.addInitScript(defineWaitUntilSettled);

/** Waits until the DOM is unchanged and no SQL statement, request or short timer is pending. */
export const waitUntilSettled = (page) => page.evaluate(() => globalThis.waitUntilSettled());
