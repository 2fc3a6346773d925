import { useRef, useState } from 'react';
import type { DeviceDependencies } from '@/services/dependencies';
import { launchRecoveryServices } from '@/services/launchServices';
import { createQueryClient } from './queries/createQueryClient';
import { showErrorToast } from './toasts';

async function openRecovery(device: DeviceDependencies) {
  const recovery = await launchRecoveryServices(device);
  return { ...recovery, queryClient: createQueryClient(recovery.services) };
}

export type Recovery = Awaited<ReturnType<typeof openRecovery>>;

/** Runs the actions of the recovery screen, which has neither services nor a query client. */
export function useRecovery(device: DeviceDependencies) {
  const recoveryRef = useRef<Recovery>(undefined);
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    /** Opens the replacement database at its first call. */
    getRecovery: async () => (recoveryRef.current ??= await openRecovery(device)),
    runAction(action: () => Promise<void>): void {
      setIsBusy(true);
      void action()
        .catch(showErrorToast)
        .finally(() => setIsBusy(false));
    },
  };
}
