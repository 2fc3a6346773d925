import type { Executor } from '@/db/database';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import { sessionSettings } from '@/domain/sessions/sessionSettings';
import { appSettings } from '@/domain/settings';
import type { AppSelection } from '@/platform/screenTime';
import type { Dependencies } from '../serviceContext';

/** The cache scope of the queries that show a session's state and the remembered choices. */
export const SESSION_SCOPE = 'sessions';

export async function readAppSelection(executor: Executor): Promise<AppSelection | null> {
  const token = await readSetting(executor, appSettings.blockSelection);
  if (token === null) return null;
  return { token, appCount: await readSetting(executor, sessionSettings.selectedAppCount) };
}

function throwUnavailable(cause: unknown): never {
  throw new AppError('screenTimeUnavailable', {}, { cause });
}

/** Screen-time authorization and the reader's choice of apps. */
export function createAppSelector({
  database,
  screenTime,
}: Dependencies<'database' | 'screenTime'>) {
  const storeSelection = (selection: AppSelection | null) =>
    database.write(async (executor) => {
      await writeSetting(executor, appSettings.blockSelection, selection?.token ?? null);
      await writeSetting(executor, sessionSettings.selectedAppCount, selection?.appCount ?? 0);
    }, SESSION_SCOPE);

  /** A denial discards the selection, because iOS invalidates its token. */
  async function requestAuthorization(): Promise<boolean> {
    const authorization = await screenTime.requestAuthorization().catch(throwUnavailable);
    if (authorization === 'denied') await storeSelection(null);
    return authorization === 'authorized';
  }

  return {
    requestAuthorization,
    discardSelection: () => storeSelection(null),

    /** Requests authorization and presents the picker. Cancelling keeps the previous selection. */
    async selectApps(): Promise<'selected' | 'cancelled' | 'denied'> {
      const previousSelection = await database.write(async (executor) => {
        await writeSetting(executor, sessionSettings.hasRequestedAuthorization, true);
        return readAppSelection(executor);
      }, SESSION_SCOPE);
      if (!(await requestAuthorization())) return 'denied';
      const selection = await screenTime
        .presentAppPicker(previousSelection?.token ?? null)
        .catch(throwUnavailable);
      if (!selection) return 'cancelled';
      await storeSelection(selection);
      return 'selected';
    },
  };
}

export type AppSelector = ReturnType<typeof createAppSelector>;
