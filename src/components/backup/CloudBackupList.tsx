import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '@/components/ui/ConfirmationSheet';
import { Icon } from '@/components/ui/Icon';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/contexts/services';
import { hasErrorCode } from '@/domain/appError';
import { groupItems } from '@/domain/collections';
import { useCloudBackupsQuery } from '@/hooks/queries/backupQueries';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { formatBackupInstant, formatBackupSummary } from '@/i18n/backupLabels';
import { formatNumber, getErrorMessage, joinDetails } from '@/i18n/format';
import type { ListedBackup } from '@/services/backup/cloudBackupService';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { ConnectCloudButton } from './ConnectCloudButton';
import { useProviderName } from './useProviderName';

const toMegabytes = (byteCount: number) => Math.ceil(byteCount / 100_000) / 10;

/** Every install's cloud backups, grouped by install. */
export function CloudBackupList({ onSelect }: { onSelect(name: string): void }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const confirm = useConfirmation();
  const provider = useProviderName();
  const today = useToday();
  const query = useCloudBackupsQuery();
  const deleteBackup = useAction(async (file: ListedBackup) => {
    const isConfirmed = await confirm({
      title: t('backup.cloud.deleteTitle'),
      message: t('backup.cloud.deleteMessage', {
        provider,
        summary: formatBackupSummary(file, today),
      }),
      confirmLabel: t('backup.cloud.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backup.deleteCloudBackup(file.name);
    await query.refetch();
  });

  function renderBackup(file: ListedBackup) {
    const instant = formatBackupInstant(file.createdAt, today);
    return (
      <View key={file.name} style={styles.backup}>
        <View style={styles.details}>
          <Row
            icon="time-outline"
            label={instant}
            description={joinDetails(
              t('common.bookCount', { count: file.bookCount }),
              t('backup.mediaCount', { count: file.mediaCount }),
              t('backup.megabytes', { size: formatNumber(toMegabytes(file.sizeBytes)) }),
            )}
            accessory={null}
            onPress={() => onSelect(file.name)}
          />
        </View>
        <Touchable
          aria-label={t('backup.cloud.delete', { instant })}
          onPress={() => deleteBackup.run(file)}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" size={18} color="mutedText" />
        </Touchable>
      </View>
    );
  }

  const checkAgainButton = (
    <PushButton
      label={t('backup.cloud.checkAgain')}
      variant="secondary"
      isBusy={query.isFetching}
      onPress={() => query.refetch()}
    />
  );
  if (query.error) {
    return (
      <MessageView
        icon="cloud-offline-outline"
        title={t('backup.cloud.unavailableTitle', { provider })}
        message={getErrorMessage(query.error)}
      >
        {hasErrorCode(query.error, 'cloudStorageConsentRequired') ? (
          <ConnectCloudButton onAnswer={query.refetch} />
        ) : (
          checkAgainButton
        )}
      </MessageView>
    );
  }
  if (!query.data) return <QueryView query={query} />;
  if (query.data.length === 0) {
    return (
      <MessageView
        icon="cloud-outline"
        title={t('backup.cloud.noneTitle')}
        message={t('backup.cloud.noneMessage', { provider })}
      >
        {checkAgainButton}
      </MessageView>
    );
  }
  return (
    <>
      <View>
        <MessageView
          icon="cloud-download-outline"
          title={t('backup.cloud.chooseTitle', { provider })}
          message={t('backup.cloud.chooseMessage')}
        />
      </View>
      {[...groupItems(query.data, (file) => file.installId)].map(([installId, files]) => (
        <RowGroup
          key={installId}
          title={t(
            files[0]?.isFromThisPhone ? 'backup.cloud.thisPhone' : 'backup.cloud.otherPhone',
          )}
        >
          {files.map(renderBackup)}
        </RowGroup>
      ))}
      {checkAgainButton}
    </>
  );
}

const styles = StyleSheet.create({
  backup: { flexDirection: 'row' },
  details: { flex: 1 },
  deleteButton: {
    width: MIN_TOUCH_SIZE,
    marginRight: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
