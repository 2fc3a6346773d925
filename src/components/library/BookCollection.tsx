import { LegendList } from '@legendapp/list/react-native';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Book, getBookLength } from '@/domain/books/book';
import { MAX_SPINE_HEIGHT } from '@/domain/books/spineLayout';
import { packSpineRows } from '@/domain/books/spineRows';
import { formatDate, joinDetails } from '@/i18n/format';
import { formatEditionLength } from '@/i18n/readLabels';
import { GUTTER } from '@/theme/metrics';
import { BOOK_ROW_HEIGHT, BookRow } from '../books/BookRow';
import { ShelfBadge } from '../books/ShelfBadge';
import { SHELF_BOARD_HEIGHT, ShelfBoard } from '../books/ShelfBoard';
import { listKeyboardProps } from '../ui/listKeyboardProps';
import { SpineButton } from './SpineButton';

const SPINE_ROW_GAP = 20;
const SPINE_ROW_HEIGHT = MAX_SPINE_HEIGHT + SHELF_BOARD_HEIGHT + SPINE_ROW_GAP;

interface CollectionProps {
  books: Book[];
  onEndReached(): void;
}

function useListProps() {
  const insets = useSafeAreaInsets();
  return {
    recycleItems: true,
    onEndReachedThreshold: 1,
    ...listKeyboardProps,
    contentContainerStyle: { paddingBottom: Math.max(insets.bottom, GUTTER) },
  } as const;
}

/** Spines on as many boards as they need. */
export function SpineGrid({ books, ...props }: CollectionProps) {
  const { width } = useSafeAreaFrame();
  const rows = useMemo(() => packSpineRows(books, width - 2 * GUTTER), [books, width]);
  return (
    <LegendList
      {...useListProps()}
      {...props}
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      getFixedItemSize={() => SPINE_ROW_HEIGHT}
      renderItem={({ item: row }) => (
        <View style={styles.spineRow}>
          <View style={[styles.gutters, styles.spines]}>
            {row.map((book, index) => (
              <SpineButton
                key={index}
                book={book}
                isFirst={index === 0}
                isLast={index === row.length - 1}
              />
            ))}
          </View>
          <ShelfBoard />
        </View>
      )}
    />
  );
}

const LibraryBookRow = memo(function LibraryBookRow({
  book,
  isShelfShown,
}: {
  book: Book;
  isShelfShown: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format, lastFinishedAt, finishedReadCount } = book;
  const length = formatEditionLength({ format, length: getBookLength(book, format) });
  const details =
    finishedReadCount > 0
      ? joinDetails(
          lastFinishedAt ? formatDate(lastFinishedAt) : t('reads.readEarlier'),
          finishedReadCount > 1 && t('reads.counts.reads', { count: finishedReadCount }),
        )
      : joinDetails(format !== 'print' && t(`common.formats.${format}`), length);
  return (
    <View style={styles.gutters}>
      <BookRow
        book={book}
        rating={book.displayRating}
        details={details}
        accessory={isShelfShown && <ShelfBadge shelf={book.shelf} />}
        onPress={() => navigation.navigate('Book', { bookId: book.id })}
      />
    </View>
  );
});

export function BookList({
  books,
  isShelfShown,
  ...props
}: CollectionProps & { isShelfShown: boolean }) {
  return (
    <LegendList
      {...useListProps()}
      {...props}
      data={books}
      extraData={isShelfShown}
      keyExtractor={(book) => book.id}
      estimatedItemSize={BOOK_ROW_HEIGHT}
      renderItem={({ item }) => <LibraryBookRow book={item} isShelfShown={isShelfShown} />}
    />
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: GUTTER },
  spineRow: { height: SPINE_ROW_HEIGHT, paddingTop: SPINE_ROW_GAP / 2 },
  spines: { flexDirection: 'row' },
});
