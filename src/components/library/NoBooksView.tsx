import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { BookFilter } from '@/domain/books/bookFilter';
import { defaultShelfStore } from '@/stores/defaultShelf';
import { GUTTER } from '@/theme/metrics';
import { MessageView } from '../ui/MessageView';
import { PushButton } from '../ui/PushButton';
import { listSelectedOptions } from './filterOptions';

/** Explains why `filter` yields no books, and offers to clear it or to add a book. */
export function NoBooksView({
  filter,
  onClearFilters,
}: {
  filter: BookFilter;
  onClearFilters(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = listSelectedOptions(filter).length > 0 ? 'filters' : filter.text ? 'text' : 'shelf';

  function openAddBook() {
    if (filter.shelf) defaultShelfStore.setState({ shelf: filter.shelf });
    navigation.navigate('AddBook', { query: filter.text });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <MessageView
        icon={cause === 'shelf' ? 'library-outline' : 'search'}
        title={t(`library.shelf.noBooks.${cause}.title`)}
        message={t(`library.shelf.noBooks.${cause}.message`)}
      >
        {cause === 'filters' ? (
          <PushButton
            variant="secondary"
            label={t('library.shelf.clearFilters')}
            onPress={onClearFilters}
          />
        ) : (
          <PushButton
            variant="secondary"
            icon="add"
            label={t('library.addBook')}
            onPress={openAddBook}
          />
        )}
      </MessageView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
