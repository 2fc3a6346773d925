import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProgressSheet } from '@/components/backup/ProgressSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/contexts/services';
import { useRestorePointQuery } from '@/hooks/queries/backupQueries';
import { useAction } from '@/hooks/useAction';
import { useCsvExport } from '@/hooks/useCsvExport';
import { UndoRestoreRow } from './UndoRestoreRow';

export function DataGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backup } = useServices();
  const { data: restorePoint } = useRestorePointQuery();
  const runWithProgress = useProgressSheet();
  const exportCsv = useCsvExport();
  const exportBackup = useAction(() =>
    runWithProgress(
      { title: t('backup.export.running'), isCancellable: true },
      backup.exportBackup,
    ),
  );
  return (
    <RowGroup title={t('settings.groups.data')}>
      <Row
        icon="download-outline"
        label={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <Row
        icon="grid-outline"
        label={t('settings.exportCsv')}
        description={t('settings.exportCsvDescription')}
        disabled={exportCsv.isPending}
        onPress={exportCsv.run}
      />
      <Row
        icon="share-outline"
        label={t('backup.export.label')}
        description={t('backup.export.description')}
        onPress={exportBackup.run}
      />
      <Row
        icon="refresh-outline"
        label={t('backup.restore.fromFile')}
        onPress={() => navigation.navigate('Restore', { source: 'file' })}
      />
      {restorePoint && <UndoRestoreRow restorePoint={restorePoint} />}
    </RowGroup>
  );
}
