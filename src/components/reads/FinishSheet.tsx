import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { splitTitle } from '@/domain/books/titleParts';
import { getYear, type LocalDate } from '@/domain/localDate';
import { getPreviousRating, type ReadHistory } from '@/domain/reads/readHistory';
import { getMaxEndDate } from '@/domain/reads/readValidation';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useReadHistoryQuery, useYearProgressQuery } from '@/hooks/queries/readQueries';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { RatingPanel } from '../rating/RatingPanel';
import { useEndSessionConfirmation } from '../sessions/useEndSessionConfirmation';
import { AppText } from '../ui/AppText';
import { PushButton } from '../ui/PushButton';
import { QueryView } from '../ui/QueryView';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { launchConfetti } from './ConfettiHost';
import { useFinishDateRows } from './FinishedReadFields';
import { useUndo } from './useUndo';

interface FinishSheetProps {
  bookId: string;
  /** The finish date that is offered. Defaults to today. */
  defaultDate?: LocalDate;
  /** An abandoned read to finish, instead of the active read or a new one. */
  readId?: string;
}

/** Describes the ordinal that a read finished on `finishedAt` gets in its year, against the goal. */
function useGoalLine(finishedAt: LocalDate | null, isSaving: boolean): string {
  const { t } = useTranslation();
  const today = useToday();
  const year = getYear(finishedAt ?? today);
  // Once saved, the read would be counted twice.
  const { data } = useYearProgressQuery(year, !isSaving);
  if (finishedAt === null) return t('reads.finish.undated');
  if (!data) return ' ';

  const number = data.finishedCount + 1;
  const target = data.targetBooks;
  const period =
    year === getYear(today) ? t('reads.finish.thisYear') : t('reads.finish.inYear', { year });
  if (target === null) return t('reads.finish.bookNumber', { number, period });
  const goalStatus =
    number < target ? 'withinGoal' : number > target ? 'beyondGoal' : 'goalReached';
  return t(`reads.finish.${goalStatus}`, { number, target, period });
}

function FinishForm({
  bookId,
  defaultDate,
  readId,
  initialHistory,
}: FinishSheetProps & { initialHistory: ReadHistory }) {
  const { t } = useTranslation();
  const { reads } = useServices();
  const { closeSheet, isClosing } = useCurrentSheet();
  const confirmSessionEnd = useEndSessionConfirmation();
  const { offerUndo } = useUndo();
  const today = useToday();
  const [history] = useState(initialHistory);
  const read = history.reads.findLast(({ id, status }) => status === 'active' || id === readId);
  const startedAt = read?.startedAt ?? null;
  const previousRating = getPreviousRating(history, read?.id);

  const [rating, setRating] = useState(
    read?.rating ?? (previousRating === null ? history.book.rating : null),
  );
  const [finishedAt, setFinishedAt] = useState<LocalDate | null>(
    getMaxEndDate(startedAt, defaultDate && defaultDate < today ? defaultDate : today),
  );
  const { dateRow, readEarlierRow } = useFinishDateRows(finishedAt, setFinishedAt, startedAt);

  const finish = useAction(async () => {
    if (!(await confirmSessionEnd(bookId))) return;
    const move = { type: 'finish', readId: read?.id, finishedAt, rating } as const;
    offerUndo(await reads.moveBook(bookId, move));
    closeSheet();
    playSuccessHaptic();
    launchConfetti();
  });
  const goalLine = useGoalLine(finishedAt, finish.isPending || isClosing);

  return (
    <>
      <AppText color="mutedText" isCentered style={styles.goalLine}>
        {goalLine}
      </AppText>
      <RatingPanel rating={rating} previousRating={previousRating} onChange={setRating} />
      <RowGroup>
        {dateRow}
        {!read && readEarlierRow}
      </RowGroup>
      <PushButton label={t('common.save')} isBusy={finish.isPending} onPress={finish.run} />
    </>
  );
}

/** Moves a book to Finished with a date and an optional rating. Nothing changes until Save. */
export function FinishSheet(props: FinishSheetProps) {
  const { t } = useTranslation();
  const query = useReadHistoryQuery(props.bookId);
  const title = query.data
    ? t('reads.finish.title', { title: splitTitle(query.data.book.title).mainTitle })
    : t('reads.finish.loadingTitle');
  return (
    <Sheet title={title} isTitleCentered>
      <QueryView query={query}>
        {(history) => <FinishForm {...props} initialHistory={history} />}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  goalLine: { marginTop: -8 },
});
