import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { BOOK_SORTS, type BookFilter, type BookSort } from '@/domain/books/bookFilter';
import { useBookCountQuery } from '@/hooks/queries/libraryQueries';
import { GUTTER } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { MenuSheet } from '../ui/MenuSheet';
import { listSelectedOptions, toggleOption } from './filterOptions';
import { FilterSheet } from './FilterSheet';

interface ShelfToolbarProps {
  filter: BookFilter;
  sort: BookSort;
  onChangeFilter(filter: BookFilter): void;
  onChangeSort(sort: BookSort): void;
}

/** The sort and filter buttons, a removable chip per applied filter, and the number of matches. */
export function ShelfToolbar({ filter, sort, onChangeFilter, onChangeSort }: ShelfToolbarProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { data: bookCount } = useBookCountQuery(filter);
  const sortName = t(`library.shelf.sorts.${sort}`);
  const sortItems = BOOK_SORTS.filter((option) => option !== 'relevance' || filter.text).map(
    (option) => ({
      label: t(`library.shelf.sorts.${option}`),
      isSelected: option === sort,
      onPress: () => onChangeSort(option),
    }),
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      <Chip
        icon="swap-vertical"
        label={sortName}
        aria-label={t('library.shelf.sortLabel', { sort: sortName })}
        onPress={() =>
          openSheet(<MenuSheet title={t('library.shelf.sortTitle')} items={sortItems} />)
        }
      />
      <Chip
        icon="options-outline"
        label={t('library.shelf.filters')}
        onPress={() => openSheet(<FilterSheet initialFilter={filter} onChange={onChangeFilter} />)}
      />
      {listSelectedOptions(filter).map((option) => (
        <Chip
          key={option.field}
          icon="close"
          label={option.label}
          isSelected
          role="button"
          aria-checked={undefined}
          aria-label={t('library.shelf.removeFilter', { filter: option.label })}
          onPress={() => onChangeFilter(toggleOption(filter, option))}
        />
      ))}
      <AppText aria-live="polite" variant="caption" color="mutedText" style={styles.count}>
        {bookCount !== undefined && t('common.bookCount', { count: bookCount })}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexGrow: 0, flexShrink: 0, marginVertical: 4 },
  content: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
  count: { marginLeft: 'auto' },
});
