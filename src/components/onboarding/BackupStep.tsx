import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CloudBackupSwitch } from '@/components/backup/CloudBackupSwitch';
import { ConnectCloudButton } from '@/components/backup/ConnectCloudButton';
import { useProviderName } from '@/components/backup/useProviderName';
import { AppIconTile } from '@/components/settings/AppIconTile';
import { PushButton } from '@/components/ui/PushButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/contexts/services';
import { hasErrorCode } from '@/domain/appError';
import { useCloudBackupsQuery, useCloudStatusQuery } from '@/hooks/queries/backupQueries';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { formatBackupSummary } from '@/i18n/backupLabels';
import { OnboardingPage, type StepProps } from './OnboardingPage';
import { useFinishOnboarding } from './useFinishOnboarding';

export function BackupStep({ onChangeStep }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useServices();
  const provider = useProviderName();
  const today = useToday();
  const finishOnboarding = useFinishOnboarding();
  const { data: status } = useCloudStatusQuery();
  const query = useCloudBackupsQuery();
  const latestBackup = query.data?.[0];
  const needsConsent =
    status?.isEnabled && hasErrorCode(query.error, 'cloudStorageConsentRequired');

  const openCloudRestore = () => navigation.navigate('Restore', { source: 'cloud' });
  const openLibrary = useAction(async () => {
    // Without a backup on this page, one that appears later is still offered.
    if (latestBackup) await backup.dismissRestoreOffer();
    finishOnboarding();
  });

  function describeLookup(): string {
    if (query.isFetching) return t('settings.onboarding.backup.checking');
    if (hasErrorCode(query.error, 'cloudStorageSignedOut', 'cloudStorageConsentRequired')) {
      return t('settings.onboarding.backup.notConnected', { provider });
    }
    return t(`settings.onboarding.backup.${query.error ? 'unreachable' : 'none'}`, { provider });
  }

  return (
    <OnboardingPage
      step="backup"
      onChangeStep={onChangeStep}
      illustration={<AppIconTile icon={latestBackup ? 'cloud-download' : 'cloud-done'} />}
      title={latestBackup && t('settings.onboarding.backup.foundTitle')}
      message={latestBackup && t('settings.onboarding.backup.foundMessage', { provider })}
      buttons={
        <>
          {needsConsent && <ConnectCloudButton onAnswer={query.refetch} />}
          {latestBackup && (
            <PushButton
              label={t('settings.onboarding.backup.restore')}
              onPress={openCloudRestore}
            />
          )}
          <PushButton
            label={t(
              `settings.onboarding.backup.${latestBackup ? 'finishWithoutRestore' : 'finish'}`,
            )}
            variant={latestBackup || needsConsent ? 'secondary' : 'primary'}
            onPress={openLibrary.run}
          />
        </>
      }
    >
      <RowGroup>
        <CloudBackupSwitch />
        {latestBackup ? (
          <Row
            icon="library-outline"
            label={t('settings.onboarding.backup.latest')}
            description={formatBackupSummary(latestBackup, today)}
            onPress={openCloudRestore}
          />
        ) : (
          <Row
            icon="library-outline"
            label={t('settings.onboarding.backup.earlier')}
            actionLabel={t('backup.cloud.checkAgain')}
            description={describeLookup()}
            onPress={() => query.refetch()}
          />
        )}
        <Row
          icon="document-text-outline"
          label={t('backup.restore.fromFile')}
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </RowGroup>
    </OnboardingPage>
  );
}
