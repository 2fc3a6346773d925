import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/services';
import { appSettings } from '@/domain/settings';
import { useCloudStatusQuery } from '@/hooks/queries/backupQueries';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { formatBackupInstant } from '@/i18n/backupLabels';
import type { CloudStatus } from '@/services/backup/cloudBackupService';
import { useProviderName } from './useProviderName';

/** The backup switch, with the last success and the reason for any failure since. */
export function CloudBackupSwitch({ onEnable }: { onEnable?(): Promise<void> }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { data: status } = useCloudStatusQuery();
  const provider = useProviderName();
  const today = useToday();
  const setEnabled = useAction(async (isEnabled: boolean) => {
    await backup.setBackupEnabled(isEnabled);
    if (isEnabled) await onEnable?.();
  });

  function describeStatus({ isEnabled, isLibraryEmpty, lastUpload, problem }: CloudStatus): string {
    const lines: string[] = [];
    if (!isEnabled) {
      lines.push(t('backup.cloud.off'));
    } else if (problem) {
      lines.push(
        t(`backup.cloud.problems.${problem === 'notFound' ? 'failed' : problem}`, { provider }),
      );
    }
    if (lastUpload) {
      lines.push(
        t('backup.cloud.last', { instant: formatBackupInstant(lastUpload.createdAt, today) }),
      );
    }
    return lines.join('\n') || t(isLibraryEmpty ? 'backup.cloud.empty' : 'backup.cloud.never');
  }

  return (
    <SwitchRow
      icon={
        status && (!status.isEnabled || status.problem)
          ? 'cloud-offline-outline'
          : 'cloud-done-outline'
      }
      label={t('backup.cloud.switch', { provider })}
      description={status ? describeStatus(status) : t('common.loading')}
      isOn={status?.isEnabled ?? appSettings.backupEnabled.defaultValue}
      onChange={setEnabled.run}
    />
  );
}
