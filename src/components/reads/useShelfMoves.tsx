import { t } from 'i18next';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import type { Shelf } from '@/domain/books/book';
import { findResumableRead, type ReadHistory, type ReadSummary } from '@/domain/reads/readHistory';
import type { ShelfMove } from '@/domain/reads/shelfMoves';
import { useAction } from '@/hooks/useAction';
import { formatMinutes } from '@/i18n/format';
import { formatReadDates } from '@/i18n/readLabels';
import { useEndSessionConfirmation } from '../sessions/useEndSessionConfirmation';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';
import { FinishSheet } from './FinishSheet';
import { RereadSheet } from './RereadSheet';
import { useUndo } from './useUndo';

function describeResumePosition({ format, activity: { position } }: ReadSummary): string {
  if (position === 0) return t('reads.move.resumeFromStart');
  return format === 'audio'
    ? t('reads.move.resumeFromTime', { time: formatMinutes(position) })
    : t('reads.move.resumeFromPage', { position });
}

/** Moves a book between shelves, and asks the reader wherever a move has several meanings. */
export function useShelfMoves(history: ReadHistory) {
  const { reads } = useServices();
  const openSheet = useOpenSheet();
  const confirmSessionEnd = useEndSessionConfirmation();
  const { offerUndo } = useUndo();
  const { book } = history;

  const { run: runMove } = useAction(async (move: ShelfMove) => {
    if (await confirmSessionEnd(book.id)) offerUndo(await reads.moveBook(book.id, move));
  });
  const openFinishSheet = (readId?: string) =>
    openSheet(<FinishSheet bookId={book.id} readId={readId} />);
  const openRereadSheet = (title: string) => openSheet(<RereadSheet book={book} title={title} />);

  function moveToReading() {
    const abandonedRead = findResumableRead(history);
    if (abandonedRead) {
      const items: MenuItem[] = [
        {
          icon: 'play-outline',
          label: t('reads.move.resume'),
          description: describeResumePosition(abandonedRead),
          onPress: () => runMove({ type: 'resume' }),
        },
        {
          icon: 'refresh',
          label: t('reads.move.startOver'),
          description: t('reads.move.startOverHint'),
          onPress: () => openRereadSheet(t('reads.move.startOver')),
        },
      ];
      openSheet(<MenuSheet title={t('reads.move.resumeTitle')} items={items} />);
    } else if (book.finishedReadCount > 0) openRereadSheet(t('reads.book.readAgain'));
    else runMove({ type: 'start' });
  }

  function listFinishAlternatives(): MenuItem[] {
    const items: MenuItem[] = [];
    const abandonedRead = history.reads.findLast((read) => read.status === 'abandoned');
    if (abandonedRead) {
      items.push({
        icon: 'flag-outline',
        label: t('reads.move.finishAbandoned'),
        description: formatReadDates(abandonedRead),
        onPress: () => openFinishSheet(abandonedRead.id),
      });
    }
    if (book.finishedReadCount > 0) {
      items.push({
        icon: 'return-down-back',
        label: t('reads.move.moveBack'),
        description: t('reads.move.moveBackHint'),
        onPress: () => runMove({ type: 'returnToFinished' }),
      });
    }
    return items;
  }

  function moveToFinished() {
    const items = book.shelf === 'toRead' ? listFinishAlternatives() : [];
    if (items.length === 0) return void openFinishSheet();
    items.push({
      icon: 'add-circle-outline',
      label: t('reads.move.finishNew'),
      description: t('reads.move.finishNewHint'),
      onPress: () => openFinishSheet(),
    });
    openSheet(<MenuSheet title={t('reads.move.finishTitle')} items={items} />);
  }

  function moveToShelf(shelf: Shelf): void {
    if (shelf === 'reading') moveToReading();
    else if (shelf === 'finished') moveToFinished();
    else runMove({ type: 'postpone' });
  }

  return { moveToShelf, runMove, openFinishSheet };
}
