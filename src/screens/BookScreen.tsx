import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookActionBar } from '@/components/bookDetail/BookActionBar';
import {
  BookHeading,
  BookHeadingSkeleton,
  CoverGradient,
} from '@/components/bookDetail/BookHeading';
import { BookMenuButton } from '@/components/bookDetail/BookMenuButton';
import { BookRating } from '@/components/bookDetail/BookRating';
import { BookTags } from '@/components/bookDetail/BookTags';
import { DuplicateNotice } from '@/components/bookDetail/DuplicateNotice';
import { BookNotesSection } from '@/components/notes/BookNotesSection';
import { ProgressCard } from '@/components/progress/ProgressCard';
import { ReadTimeline } from '@/components/reads/ReadTimeline';
import { useShelfMoves } from '@/components/reads/useShelfMoves';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SHELVES } from '@/domain/books/book';
import { toLocalDate } from '@/domain/localDate';
import type { ReadHistory } from '@/domain/reads/readHistory';
import { useReadHistoryQuery } from '@/hooks/queries/readQueries';
import { formatDate, joinDetails } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

const TITLE_REVEAL_OFFSET = 250;
/** The action bar at the largest text size, with its margins. */
const ACTION_BAR_CLEARANCE = 108;

interface BookDetailProps {
  history: ReadHistory;
  isDuplicate?: boolean;
}

function BookDetail({ history, isDuplicate }: BookDetailProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { moveToShelf, runMove } = useShelfMoves(history);
  const { book } = history;
  const moveToReading = () => moveToShelf('reading');
  return (
    <Screen
      title={book.title}
      titleRevealOffset={TITLE_REVEAL_OFFSET}
      actions={<BookMenuButton book={book} onAbandon={() => runMove({ type: 'abandon' })} />}
      footer={<BookActionBar history={history} onStartReading={moveToReading} />}
      isFooterFloating
      contentStyle={{ paddingBottom: insets.bottom + ACTION_BAR_CLEARANCE }}
    >
      <CoverGradient color={book.spineColor} />
      <BookHeading book={book} />
      {isDuplicate && <DuplicateNotice history={history} onStartReading={moveToReading} />}
      <BookRating history={history} />
      <BookTags book={book} />
      <SegmentedControl
        label={t('common.shelf')}
        options={SHELVES}
        value={book.shelf}
        getOptionLabel={(shelf) => t(`common.shelves.${shelf}`)}
        onChange={moveToShelf}
      />
      {book.shelf === 'reading' && <ProgressCard bookId={book.id} />}
      <ReadTimeline history={history} />
      <BookNotesSection bookId={book.id} />
      <AppText variant="caption" color="mutedText" isCentered selectable>
        {joinDetails(
          t('reads.book.added', { date: formatDate(toLocalDate(book.createdAt)) }),
          book.isbn13 && t('reads.book.isbn', { isbn: book.isbn13 }),
        )}
      </AppText>
    </Screen>
  );
}

export function BookScreen({ route }: ScreenProps<'Book'>) {
  const { bookId, isDuplicate } = route.params;
  const query = useReadHistoryQuery(bookId);
  // A deleted book stays drawn while its screen slides out.
  const isFocused = useIsFocused();
  if (query.data && !(query.error && isFocused)) {
    return <BookDetail key={bookId} history={query.data} isDuplicate={isDuplicate} />;
  }
  return (
    <Screen titleRevealOffset={TITLE_REVEAL_OFFSET}>
      <QueryView query={query} skeleton={<BookHeadingSkeleton />} />
    </Screen>
  );
}
