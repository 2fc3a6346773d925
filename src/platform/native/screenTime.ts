import { SCREEN_TIME_ERROR_CODES, type ScreenTime, ScreenTimeError } from '@/platform/screenTime';

import { screenTimeModule } from '../../../modules/screen-time';

function throwScreenTimeError(cause: Error & { code?: string }): never {
  const code = SCREEN_TIME_ERROR_CODES.find((knownCode) => knownCode === cause.code);
  throw new ScreenTimeError(code ?? 'ERR_UNAVAILABLE', cause.message, { cause });
}

export function createScreenTime(): ScreenTime {
  return {
    getAuthorization: () => screenTimeModule.getAuthorization().catch(throwScreenTimeError),
    requestAuthorization: () => screenTimeModule.requestAuthorization().catch(throwScreenTimeError),
    openSettings: () => screenTimeModule.openSettings().catch(throwScreenTimeError),
    presentAppPicker: (previousToken) =>
      screenTimeModule.presentAppPicker(previousToken).catch(throwScreenTimeError),
    applyBlock: ({ selectionToken, unlockAtMs, maxRemainingMs, bookTitle }) =>
      screenTimeModule
        .applyBlock(selectionToken, unlockAtMs, maxRemainingMs, bookTitle)
        .catch(throwScreenTimeError),
    clearBlock: () => screenTimeModule.clearBlock().catch(throwScreenTimeError),
    getActiveBlock: () => screenTimeModule.getActiveBlock().catch(throwScreenTimeError),
    getUptimeMs: () => screenTimeModule.getUptimeMs().catch(throwScreenTimeError),
  };
}
