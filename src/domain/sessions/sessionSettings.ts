import { defineSetting } from '../settings';

/** Why a session that was meant to block apps runs without a block. */
export type BlockingFailure = 'notAuthorized' | 'invalidSelection' | 'registrationFailed';

export const sessionSettings = {
  plannedMinutes: defineSetting('sessionPlannedMinutes', 25),
  isBlocking: defineSetting('sessionIsBlocking', false),
  /** Number of apps in `appSettings.blockSelection`. */
  selectedAppCount: defineSetting('blockSelectionAppCount', 0),
  hasRequestedAuthorization: defineSetting('hasRequestedScreenTime', false),
  hasRequestedNotifications: defineSetting('hasRequestedNotifications', false),
  /** Applies to the latest session. */
  blockingFailure: defineSetting<BlockingFailure | null>('sessionBlockingFailure', null),
  /** The phone's uptime at the start of the latest session. */
  startUptime: defineSetting<{ sessionId: string; uptimeMs: number } | null>(
    'sessionStartUptime',
    null,
  ),
};
