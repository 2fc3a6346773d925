import type { ServerSettings } from '@hushleaf/server/buildServer';

const UNLIMITED = Number.MAX_SAFE_INTEGER;

/** Parallel tests share one address, so only the monthly answer quotas apply. */
export const UNLIMITED_SETTINGS: ServerSettings = {
  trustedProxies: [],
  requestsPerMinute: UNLIMITED,
  coversPerMinute: UNLIMITED,
  receiptsPerMinute: UNLIMITED,
  questionsPerHour: UNLIMITED,
  dailyAnswerCap: UNLIMITED,
};
