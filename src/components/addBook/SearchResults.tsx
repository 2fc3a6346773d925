import type { CatalogBook } from '@hushleaf/contract/books';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import type { Book } from '@/domain/books/book';
import { useOwnershipQuery } from '@/hooks/queries/libraryQueries';
import { joinDetails } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { BookRow, BookRowsSkeleton } from '../books/BookRow';
import { formatYear } from '../books/bookLabels';
import { ShelfBadge } from '../books/ShelfBadge';
import { Icon } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { AddBookSheet } from './AddBookSheet';

function SearchResult({ book, ownedBook }: { book: CatalogBook; ownedBook: Book | null }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const details = joinDetails(
    book.year !== null && formatYear(book.year),
    book.pageCount !== null && t('common.pageCount', { count: book.pageCount }),
  );

  if (ownedBook) {
    const shelf = t(`common.shelves.${ownedBook.shelf}`);
    return (
      <BookRow
        book={book}
        details={details}
        accessory={
          <View role="img" aria-label={t('library.add.ownedResultLabel', { shelf })}>
            <ShelfBadge shelf={ownedBook.shelf} />
          </View>
        }
        onPress={() => navigation.navigate('Book', { bookId: ownedBook.id, isDuplicate: true })}
      />
    );
  }
  return (
    <BookRow
      book={book}
      details={details}
      accessory={
        <View
          role="img"
          aria-label={t('library.add.resultLabel')}
          style={[styles.addIcon, { backgroundColor: colors.controlBackground }]}
        >
          <Icon name="add" size={22} />
        </View>
      }
      onPress={() => openSheet(<AddBookSheet book={book} source="search" />)}
    />
  );
}

/** Catalogue books, with those already in the library marked by their shelf. */
export const SearchResults = memo(function SearchResults({ books }: { books: CatalogBook[] }) {
  return (
    <QueryView query={useOwnershipQuery(books)} skeleton={<BookRowsSkeleton />}>
      {(results) => (
        <View>
          {results.map((result) => (
            <SearchResult key={result.book.id} {...result} />
          ))}
        </View>
      )}
    </QueryView>
  );
});

const styles = StyleSheet.create({
  addIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
