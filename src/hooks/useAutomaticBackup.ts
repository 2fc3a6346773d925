import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/services';
import type { CloudBackup } from '@/domain/backup/cloudBackups';
import { usePreferences } from '@/stores/preferences';

/**
 * Removes unused files at launch and, after onboarding, backs up at launch and on going to the
 * background. `offerRestore` is called, in place of a new install's first upload, with the newest
 * existing backup.
 */
export function useAutomaticBackup(offerRestore: (backup: CloudBackup) => void): void {
  const { backup, device } = useServices();
  const isOnboardingDone = usePreferences((preferences) => preferences.isOnboardingDone);
  const runBackup = useEffectEvent(async () => {
    const existingBackup = await backup.runAutomaticBackup();
    if (existingBackup) offerRestore(existingBackup);
  });

  // A failed cleanup is repeated at the next launch.
  useEffect(() => void backup.removeUnusedFiles().catch(() => undefined), [backup]);
  useEffect(() => {
    if (!isOnboardingDone) return;
    void runBackup();
    return device.lifecycle.subscribe((state) => state === 'background' && void runBackup());
  }, [device, isOnboardingDone]);
}
