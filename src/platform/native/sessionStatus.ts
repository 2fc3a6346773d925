import type { SessionStatusPublisher } from '@/platform/sessionStatus';

import { sessionStatusModule } from '../../../modules/session-status';

/** In code points. Keeps a status within ActivityKit's 4 KB limit. */
const MAX_TEXT_LENGTH = 120;

const truncateText = (_key: string, value: unknown) =>
  typeof value === 'string' ? Array.from(value).slice(0, MAX_TEXT_LENGTH).join('') : value;

export function createSessionStatusPublisher(): SessionStatusPublisher {
  return {
    publishStatus: (status) =>
      sessionStatusModule.publishStatus(JSON.stringify(status, truncateText)),
  };
}
