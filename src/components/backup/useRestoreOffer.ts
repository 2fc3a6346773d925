import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/components/ui/ConfirmationSheet';
import { useServices } from '@/contexts/services';
import type { CloudBackup } from '@/domain/backup/cloudBackups';
import { toLocalDate } from '@/domain/localDate';
import { useAction } from '@/hooks/useAction';
import { formatBackupSummary } from '@/i18n/backupLabels';
import { useProviderName } from './useProviderName';

/** Returns the function that offers a backup which onboarding could not find. It is offered once. */
export function useRestoreOffer(): (backup: CloudBackup) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup, device } = useServices();
  const confirm = useConfirmation();
  const provider = useProviderName();
  return useAction(async (cloudBackup: CloudBackup) => {
    const summary = formatBackupSummary(cloudBackup, toLocalDate(device.clock.now()));
    const isAccepted = await confirm({
      title: t('backup.offer.title'),
      message: t('backup.offer.message', { provider, summary }),
      confirmLabel: t('backup.offer.confirm'),
      cancelLabel: t('backup.offer.cancel'),
    });
    await backup.dismissRestoreOffer();
    if (isAccepted) navigation.navigate('Restore', { source: 'cloud' });
  }).run;
}
