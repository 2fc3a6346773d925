import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useServices } from '@/contexts/services';
import { getShelfChangeWithout } from '@/domain/reads/readEdits';
import { findLatestRead, type ReadHistory, type ReadSummary } from '@/domain/reads/readHistory';
import { useAction } from '@/hooks/useAction';
import { formatRecordCounts } from '@/i18n/readLabels';
import { useEndSessionConfirmation } from '../sessions/useEndSessionConfirmation';
import { useConfirmation } from '../ui/ConfirmationSheet';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { useShelfMoves } from './useShelfMoves';
import { useUndo } from './useUndo';

function describeDeletion(history: ReadHistory, read: ReadSummary): string {
  const { sessionCount, entryCount } = read.activity;
  const contents = formatRecordCounts({ sessions: sessionCount, progressEntries: entryCount });
  const message = contents
    ? t('reads.read.deleteMessageWithContents', { contents })
    : t('reads.read.deleteMessage');
  const { shelf } = getShelfChangeWithout(history, read);
  return shelf
    ? `${message} ${t('reads.read.deleteMovesBook', { shelf: t(`common.shelvesInSentence.${shelf}`) })}`
    : message;
}

export function ReadActions({ history, read }: { history: ReadHistory; read: ReadSummary }) {
  const { reads } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const confirmSessionEnd = useEndSessionConfirmation();
  const { offerUndo } = useUndo();
  const { runMove, openFinishSheet } = useShelfMoves(history);
  const isActive = read.status === 'active';

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('reads.read.deleteTitle'),
      message: describeDeletion(history, read),
      confirmLabel: t('reads.read.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || (isActive && !(await confirmSessionEnd(read.bookId)))) return;
    offerUndo(await reads.deleteRead(read.id));
    navigation.goBack();
  });

  return (
    <RowGroup>
      {findLatestRead(history, 'abandoned')?.id === read.id && (
        <Row
          icon="play-outline"
          label={t('reads.read.resume')}
          onPress={() => runMove({ type: 'resume' })}
        />
      )}
      {(isActive || (read.status === 'abandoned' && history.book.shelf === 'toRead')) && (
        <Row
          icon="checkmark-circle-outline"
          label={t('reads.read.finish')}
          onPress={() => openFinishSheet(read.id)}
        />
      )}
      {isActive && (
        <Row
          icon="close-circle-outline"
          label={t('reads.statuses.abandoned')}
          description={t('reads.book.abandonHint')}
          onPress={() => runMove({ type: 'abandon' })}
        />
      )}
      <Row
        icon="trash-outline"
        label={t('reads.read.delete')}
        isDestructive
        onPress={deletion.run}
      />
    </RowGroup>
  );
}
