import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@/domain/localDate';
import {
  type ActiveBlock,
  type BlockRequest,
  type ScreenTime,
  type ScreenTimeAuthorization,
  ScreenTimeError,
} from '@/platform/screenTime';
import type { FakeContext } from './device';

export const MAX_SELECTED_APP_COUNT = 50;
const MAX_BLOCK_MS = 240 * MINUTE_MS;

interface Deadline {
  requestedUnlockAtMs: number;
  startWallMs: number;
  startUptimeMs: number;
  durationMs: number;
}

interface ScreenTimeState {
  authorization: ScreenTimeAuthorization;
  /** Part of every token. A revocation increments it, which invalidates earlier tokens. */
  tokenVersion: number;
  blockedAppIds: string[];
  bookTitle: string;
  deadline: Deadline | null;
  /** Whether the system lifts the block at `deadline` without the app. */
  isUnlockRegistered: boolean;
  isRegistrationFailing: boolean;
  bootMonotonicMs: number;
}

export type ScreenTimePrompt =
  | { kind: 'authorization'; respond(isAllowed: boolean): void }
  | { kind: 'picker'; selectedAppIds: string[]; respond(appIds: string[] | null): void };

/** Screen time as on iOS. A prompt stays in `promptState` until the simulator or a test responds. */
export function createFakeScreenTime({ clock, createState, permissions }: FakeContext) {
  const state = createState<ScreenTimeState>('phone:screenTime', {
    authorization: 'notDetermined',
    tokenVersion: 1,
    blockedAppIds: [],
    bookTitle: '',
    deadline: null,
    isUnlockRegistered: false,
    isRegistrationFailing: false,
    bootMonotonicMs: 0,
  });
  const promptState = createStore<{ prompt: ScreenTimePrompt | null }>(() => ({ prompt: null }));

  const getUptimeMs = () => clock.getMonotonicMs() - state.getState().bootMonotonicMs;
  const liftBlock = () => state.setState({ blockedAppIds: [], isUnlockRegistered: false });

  function getRemainingMs(): number {
    const { deadline } = state.getState();
    if (!deadline) return 0;
    const { durationMs, startUptimeMs, startWallMs } = deadline;
    const uptimeMs = getUptimeMs();
    const uptimeElapsedMs = uptimeMs < startUptimeMs ? uptimeMs : uptimeMs - startUptimeMs;
    return Math.max(0, durationMs - Math.max(uptimeElapsedMs, clock.now() - startWallMs));
  }

  /** The system's callback for a registered unlock. It runs whether or not the app does. */
  function runDueUnlock(): void {
    if (state.getState().isUnlockRegistered && getRemainingMs() === 0) liftBlock();
  }
  clock.state.subscribe(runDueUnlock);

  function setAuthorized(isAuthorized: boolean): void {
    if (isAuthorized) return state.setState({ authorization: 'authorized' });
    liftBlock();
    state.setState({ authorization: 'denied', tokenVersion: state.getState().tokenVersion + 1 });
  }

  function requireAuthorization(): void {
    if (state.getState().authorization !== 'authorized') {
      throw new ScreenTimeError('ERR_NOT_AUTHORIZED');
    }
  }

  function decodeToken(token: string | null): string[] {
    const [version, ...appIds] = token?.split(',') ?? [];
    return Number(version) === state.getState().tokenVersion ? appIds : [];
  }

  function showPrompt<Answer>(
    createPrompt: (respond: (answer: Answer) => void) => ScreenTimePrompt,
  ) {
    if (promptState.getState().prompt) throw new ScreenTimeError('ERR_UNAVAILABLE');
    return new Promise<Answer>((resolve) =>
      promptState.setState({ prompt: createPrompt(resolve) }),
    ).finally(() => promptState.setState({ prompt: null }));
  }

  const describeBlock = (): ActiveBlock => ({
    blockedAppCount: state.getState().blockedAppIds.length,
    unlockAtMs: clock.now() + getRemainingMs(),
  });

  function registerUnlock({ unlockAtMs, maxRemainingMs }: BlockRequest): void {
    const { deadline: previous, isRegistrationFailing } = state.getState();
    const startWallMs = clock.now();
    const limitMs = previous?.requestedUnlockAtMs === unlockAtMs ? getRemainingMs() : MAX_BLOCK_MS;
    const durationMs = Math.max(0, Math.min(unlockAtMs - startWallMs, maxRemainingMs, limitMs));
    if (durationMs > 0 && isRegistrationFailing)
      throw new ScreenTimeError('ERR_UNLOCK_REGISTRATION');
    state.setState({
      deadline: {
        requestedUnlockAtMs: unlockAtMs,
        startWallMs,
        startUptimeMs: getUptimeMs(),
        durationMs,
      },
      isUnlockRegistered: true,
    });
    if (durationMs === 0) throw new ScreenTimeError('ERR_DEADLINE_PASSED');
  }

  const screenTime: ScreenTime = {
    getAuthorization: async () => state.getState().authorization,

    async requestAuthorization() {
      if (state.getState().authorization === 'notDetermined') {
        setAuthorized(await showPrompt<boolean>((respond) => ({ kind: 'authorization', respond })));
      }
      return state.getState().authorization;
    },

    openSettings: permissions.openSettings,

    async presentAppPicker(previousToken) {
      requireAuthorization();
      const appIds = await showPrompt<string[] | null>((respond) => ({
        kind: 'picker',
        selectedAppIds: decodeToken(previousToken),
        respond,
      }));
      if (!appIds) return null;
      return { token: [state.getState().tokenVersion, ...appIds].join(), appCount: appIds.length };
    },

    async applyBlock(request) {
      try {
        requireAuthorization();
        const blockedAppIds = decodeToken(request.selectionToken);
        if (blockedAppIds.length === 0 || blockedAppIds.length > MAX_SELECTED_APP_COUNT) {
          throw new ScreenTimeError('ERR_INVALID_SELECTION');
        }
        registerUnlock(request);
        state.setState({ blockedAppIds, bookTitle: request.bookTitle });
        return describeBlock();
      } catch (error) {
        liftBlock();
        throw error;
      }
    },

    async clearBlock() {
      liftBlock();
      state.setState({ deadline: null });
    },

    async getActiveBlock() {
      if (getRemainingMs() === 0) liftBlock();
      return state.getState().blockedAppIds.length > 0 ? describeBlock() : null;
    },

    getUptimeMs: async () => getUptimeMs(),
  };

  return {
    ...screenTime,
    state,
    promptState,
    getRemainingMs,
    runDueUnlock,
    /** Grants or revokes access, as the reader does in the system settings. */
    setAuthorized,
    /** Restarts the uptime, as a reboot does. The block and its unlock persist. */
    resetUptime: () => state.setState({ bootMonotonicMs: clock.getMonotonicMs() }),
  };
}
