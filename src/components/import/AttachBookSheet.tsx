import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentSheet } from '@/contexts/sheets';
import { useAttachableBooksQuery } from '@/hooks/queries/importQueries';
import { BOOK_ROW_HEIGHT, BookRow } from '../books/BookRow';
import { AppText } from '../ui/AppText';
import { QueryView } from '../ui/QueryView';
import { SearchInput } from '../ui/SearchInput';
import { Sheet } from '../ui/Sheet';

const MAX_RESULT_COUNT = 12;

export function AttachBookSheet({ onSelect }: { onSelect(bookId: string): void }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const [searchText, setSearchText] = useState('');
  const query = useAttachableBooksQuery(searchText, MAX_RESULT_COUNT);
  return (
    <Sheet title={t('imports.attachTitle')}>
      <SearchInput
        label={t('imports.searchLibrary')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.results}>
        <QueryView query={query}>
          {(books) => (
            <>
              {books.map((book) => (
                <BookRow
                  key={book.id}
                  book={book}
                  onPress={() => {
                    onSelect(book.id);
                    closeSheet();
                  }}
                />
              ))}
              {(books.length === 0 || books.length === MAX_RESULT_COUNT) && (
                <AppText color="mutedText" isCentered style={styles.hint}>
                  {t(books.length === 0 ? 'imports.noBookFound' : 'imports.searchForMore')}
                </AppText>
              )}
            </>
          )}
        </QueryView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { minHeight: 3 * BOOK_ROW_HEIGHT },
  hint: { paddingVertical: 16 },
});
