import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CloudBackupSwitch } from '@/components/backup/CloudBackupSwitch';
import { useProviderName } from '@/components/backup/useProviderName';
import { useRestoreOffer } from '@/components/backup/useRestoreOffer';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/contexts/services';
import { useCloudStatusQuery } from '@/hooks/queries/backupQueries';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { formatNumber } from '@/i18n/format';

export function BackupGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useServices();
  const { data: status } = useCloudStatusQuery();
  const provider = useProviderName();
  const offerRestore = useRestoreOffer();
  const [fraction, setFraction] = useState(0);

  async function startAutomaticBackup() {
    await backup.connectCloud();
    void backup.runAutomaticBackup().then((existing) => existing && offerRestore(existing));
  }
  const connectCloud = useAction(startAutomaticBackup);
  const backUpNow = useAction(async () => {
    setFraction(0);
    await backup.backUpNow({ onProgress: setFraction });
    showToast(t('backup.cloud.done', { provider }));
  });

  return (
    <RowGroup title={t('settings.groups.backup')}>
      <CloudBackupSwitch onEnable={startAutomaticBackup} />
      {status?.isEnabled && status.problem === 'consentRequired' && (
        <Row
          icon="link-outline"
          label={t('backup.cloud.connect', { provider })}
          onPress={connectCloud.run}
        />
      )}
      <Row
        icon="cloud-upload-outline"
        label={t(backUpNow.isPending ? 'backup.cloud.running' : 'backup.cloud.backUpNow')}
        value={backUpNow.isPending ? formatNumber(fraction, { style: 'percent' }) : undefined}
        aria-busy={backUpNow.isPending}
        accessory={null}
        onPress={backUpNow.run}
      />
      <Row
        icon="cloud-download-outline"
        label={t('backup.restore.fromCloud', { provider })}
        onPress={() => navigation.navigate('Restore', { source: 'cloud' })}
      />
    </RowGroup>
  );
}
