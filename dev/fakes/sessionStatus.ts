import type { SessionStatus, SessionStatusPublisher } from '@/platform/sessionStatus';
import type { FakeContext } from './device';

/** Returns what the system shows for the published `status` at `nowMs`, without the app. */
export function resolveStatus(status: SessionStatus, nowMs: number): SessionStatus {
  if (status.state === 'running' && nowMs >= status.endsAtMs) {
    return { state: 'finished', book: status.book, timeReadMs: status.plannedMs };
  }
  if (status.state === 'paused' && nowMs >= status.unlockAtMs) {
    return {
      state: 'finished',
      book: status.book,
      timeReadMs: status.plannedMs - status.remainingMs,
    };
  }
  if (status.state === 'idle' && nowMs >= status.streakExpiresAtMs) {
    return { ...status, streakDayCount: 0 };
  }
  return status;
}

export function createFakeSessionStatus({ createState }: FakeContext) {
  const state = createState<{ status: SessionStatus }>('phone:sessionStatus', {
    status: {
      state: 'idle',
      book: null,
      progressFraction: null,
      progressLabel: null,
      streakDayCount: 0,
      streakExpiresAtMs: 0,
    },
  });
  const publisher: SessionStatusPublisher = {
    publishStatus: async (status) => state.setState({ status }),
  };
  return { ...publisher, state };
}
