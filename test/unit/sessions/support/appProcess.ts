import { createDatabase } from '@/db/database';
import { createSessionService } from '@/services/sessions/sessionService';

const WRITE_PATTERN = /^(insert|update|commit)/i;

/**
 * Starts the session service as one process of the app. Every native call and SQL statement is a
 * step. `fault` is `{ kind, stepIndex }`: 'kill' ends the process before that step, and 'native' or
 * 'write' fails the step of that index among those of its kind. `onStep` precedes each step.
 */
export async function startAppProcess({ device, connection, onStep }) {
  const appProcess = { isKilled: false, fault: null, hasFaultOccurred: false, sessions: null };

  async function runStep(kind, performStep) {
    onStep();
    const { fault } = appProcess;
    if (fault && (fault.kind === 'kill' || fault.kind === kind) && fault.stepIndex-- === 0) {
      appProcess.hasFaultOccurred = true;
      appProcess.isKilled = fault.kind === 'kill';
      if (appProcess.isKilled) await connection.queryRows('ROLLBACK', []).catch(() => undefined);
      throw new Error(`Injected ${fault.kind} fault`);
    }
    if (appProcess.isKilled) throw new Error('Injected kill fault');
    return performStep();
  }

  const interceptCalls = (nativeModule) =>
    new Proxy(nativeModule, {
      get:
        (target, name) =>
        (...args) =>
          runStep('native', () => target[name](...args)),
    });

  appProcess.sessions = createSessionService({
    ...device,
    analytics: { trackEvent: () => undefined },
    notifications: interceptCalls(device.notifications),
    permissions: interceptCalls(device.permissions),
    screenTime: interceptCalls(device.screenTime),
    sessionStatus: interceptCalls(device.sessionStatus),
    database: await createDatabase({
      queryRows: (sql, params) =>
        runStep(WRITE_PATTERN.test(sql) ? 'write' : 'read', () =>
          connection.queryRows(sql, params),
        ),
    }),
  });
  return appProcess;
}
