import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useCurrentSheet, useOpenSheet } from '@/contexts/sheets';
import { MINUTE_MS } from '@/domain/localDate';
import { locateEntry, type ReadLog, resolveTarget } from '@/domain/progress/readLog';
import { useReadLogQuery } from '@/hooks/queries/progressQueries';
import { usePositionDraft } from '@/hooks/usePositionDraft';
import { useToday } from '@/hooks/useToday';
import { FinishSheet } from '../reads/FinishSheet';
import { AppText } from '../ui/AppText';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { Icon } from '../ui/Icon';
import { PushButton } from '../ui/PushButton';
import { QuerySheet } from '../ui/QuerySheet';
import { Sheet } from '../ui/Sheet';
import { PositionInput } from './PositionInput';
import { useSaveProgress } from './useSaveProgress';

function SessionLogForm({ log, sessionId }: { log: ReadLog; sessionId: string }) {
  const { t } = useTranslation();
  const { progress } = useServices();
  const { closeSheet } = useCurrentSheet();
  const openSheet = useOpenSheet();
  const today = useToday();
  const { read } = log;
  const { session } = resolveTarget(log, { sessionId });
  const date = session?.lastRanOn ?? today;
  const minutes = Math.floor((session?.readMs ?? 0) / MINUTE_MS);
  const { range } = locateEntry(log, { sessionId }, date, today);
  const field = usePositionDraft(
    read,
    range,
    read.format === 'audio' ? Math.min(range.min + minutes, range.max) : range.min,
  );
  const save = useSaveProgress({
    submitPosition: field.submitPosition,
    onSave: (position) => progress.saveProgress({ readId: read.id, sessionId, date, position }),
  });
  const requestClose = useSheetDiscardGuard(field.isChanged);
  const titleKey = read.format === 'audio' ? 'progress.minutesListened' : 'progress.minutesRead';

  // This sheet stays open under the finish sheet, so cancelling that one returns here.
  useEffect(() => {
    if (read.status !== 'active') closeSheet();
  }, [read.status, closeSheet]);

  return (
    <Sheet title={t(titleKey, { count: minutes })} isTitleCentered onRequestClose={requestClose}>
      {session?.blocking && (
        <View style={styles.unlocked}>
          <Icon name="lock-open-outline" size={16} color="successText" />
          <AppText variant="captionStrong" color="successText" style={styles.unlockedLabel}>
            {t('progress.appsUnlocked')}
          </AppText>
        </View>
      )}
      <PositionInput field={field} onSubmit={() => save.run()} />
      <View style={styles.buttons}>
        <PushButton label={t('progress.save')} onPress={save.run} />
        <PushButton
          label={t('progress.finished')}
          icon="checkmark-circle-outline"
          variant="secondary"
          onPress={() => openSheet(<FinishSheet bookId={read.bookId} defaultDate={date} />)}
        />
      </View>
    </Sheet>
  );
}

/** Asks for the position reached in a session that has just ended. */
export function SessionLogSheet({ sessionId }: { sessionId: string }) {
  const logQuery = useReadLogQuery({ sessionId });
  return (
    <QuerySheet query={logQuery}>
      {(log) => <SessionLogForm log={log} sessionId={sessionId} />}
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  unlocked: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -8,
  },
  unlockedLabel: { flexShrink: 1 },
  buttons: { gap: 8 },
});
