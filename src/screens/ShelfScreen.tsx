import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookRowsSkeleton } from '@/components/books/BookRow';
import { BookList, SpineGrid } from '@/components/library/BookCollection';
import { NoBooksView } from '@/components/library/NoBooksView';
import { ShelfToolbar } from '@/components/library/ShelfToolbar';
import { QueryView } from '@/components/ui/QueryView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import type { BookFilter, BookSort } from '@/domain/books/bookFilter';
import { useBookListQuery } from '@/hooks/queries/libraryQueries';
import { useDebouncedText } from '@/hooks/useDebouncedText';
import type { ScreenProps } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import { GUTTER } from '@/theme/metrics';

const LIST_PAGE_SIZE = 24;
const SPINE_PAGE_SIZE = 90;

export function ShelfScreen({ route }: ScreenProps<'Shelf'>) {
  // A link without a query string has no params.
  const { shelf, tag } = route.params ?? {};
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<BookFilter>({ tag });
  const [selectedSort, setSelectedSort] = useState<BookSort>('relevance');
  const [isList, setIsList] = useState(!shelf || usePreferences.getState().shelfLayout === 'list');

  const filter = { ...selectedFilter, shelf, text: useDebouncedText(text) };
  const sort = selectedSort === 'relevance' && !filter.text ? 'recent' : selectedSort;
  const query = useBookListQuery(filter, sort, isList ? LIST_PAGE_SIZE : SPINE_PAGE_SIZE);

  function toggleLayout() {
    setIsList(!isList);
    if (shelf) usePreferences.setState({ shelfLayout: isList ? 'spines' : 'list' });
  }

  return (
    <Screen
      title={shelf ? t(`common.shelves.${shelf}`) : t('library.shelf.allBooks')}
      isScrollable={false}
      actions={
        <RoundButton
          icon={isList ? 'library-outline' : 'list'}
          label={t(isList ? 'library.shelf.showSpines' : 'library.shelf.showList')}
          onPress={toggleLayout}
        />
      }
    >
      <View style={styles.gutters}>
        <SearchInput
          label={t('library.shelf.searchLabel')}
          value={text}
          autoFocus={!shelf && !tag}
          onChangeText={setText}
        />
      </View>
      <ShelfToolbar
        filter={filter}
        sort={sort}
        onChangeFilter={setSelectedFilter}
        onChangeSort={setSelectedSort}
      />
      <QueryView
        query={query}
        skeleton={
          <View style={styles.gutters}>
            <BookRowsSkeleton />
          </View>
        }
      >
        {(books) => {
          if (books.length === 0)
            return <NoBooksView filter={filter} onClearFilters={() => setSelectedFilter({})} />;
          const listProps = { books, onEndReached: query.loadNextPage };
          return isList ? (
            <BookList key={query.dataKey} {...listProps} isShelfShown={!shelf} />
          ) : (
            <SpineGrid key={query.dataKey} {...listProps} />
          );
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: GUTTER, paddingTop: 4 },
});
