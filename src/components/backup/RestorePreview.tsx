import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageView } from '@/components/ui/MessageView';
import { Notice } from '@/components/ui/Notice';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { LibrarySnapshot } from '@/domain/backup/backupSchema';
import { countRecords } from '@/domain/backup/librarySnapshot';
import { useRecordCountsQuery } from '@/hooks/queries/backupQueries';
import { useToday } from '@/hooks/useToday';
import { formatBackupInstant } from '@/i18n/backupLabels';
import { RestoreComparison } from './RestoreComparison';

interface RestorePreviewProps {
  snapshot: LibrarySnapshot;
  isBusy: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function RestorePreview({ snapshot, isBusy, onConfirm, onCancel }: RestorePreviewProps) {
  const { t } = useTranslation();
  const instant = formatBackupInstant(snapshot.createdAt, useToday());
  const query = useRecordCountsQuery();
  const isReplacing = query.data !== undefined && query.data.books > 0;
  return (
    <Screen
      title={t('backup.restore.title')}
      onExit={onCancel}
      footer={
        query.data && (
          <PushButton
            label={t(isReplacing ? 'backup.restore.confirmReplace' : 'backup.restore.confirm')}
            variant={isReplacing ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        )
      }
    >
      <View>
        <MessageView
          icon="shield-checkmark-outline"
          title={t('backup.restore.previewTitle')}
          message={instant}
        />
      </View>
      <QueryView query={query}>
        {(phoneCounts) => (
          <RestoreComparison
            phoneCounts={phoneCounts}
            backupCounts={countRecords(snapshot.records)}
          />
        )}
      </QueryView>
      {isReplacing && <Notice icon="swap-horizontal" message={t('backup.restore.replaceNotice')} />}
    </Screen>
  );
}
