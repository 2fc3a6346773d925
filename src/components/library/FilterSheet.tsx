import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentSheet } from '@/contexts/sheets';
import type { BookFilter } from '@/domain/books/bookFilter';
import { toSearchKey } from '@/domain/books/textKeys';
import { useBookCountQuery, useLibraryTagsQuery } from '@/hooks/queries/libraryQueries';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { PushButton } from '../ui/PushButton';
import { SearchInput } from '../ui/SearchInput';
import { Sheet } from '../ui/Sheet';
import {
  createTagOption,
  type FilterOption,
  isOptionSelected,
  listFilterGroups,
  toggleOption,
} from './filterOptions';

const MAX_SHOWN_TAG_COUNT = 12;

interface FilterSheetProps {
  initialFilter: BookFilter;
  /** Called on every change, so the list behind the sheet follows it. */
  onChange(filter: BookFilter): void;
}

export function FilterSheet({ initialFilter, onChange }: FilterSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const [filter, setFilter] = useState(initialFilter);
  const [tagText, setTagText] = useState('');
  const { data: bookCount } = useBookCountQuery(filter);
  const { data: tags = [] } = useLibraryTagsQuery();
  const tagKey = toSearchKey(tagText);
  const tagOptions = tags
    .filter(({ name }) => toSearchKey(name).includes(tagKey))
    .slice(0, MAX_SHOWN_TAG_COUNT)
    .map(({ name }) => createTagOption(name));

  function selectOption(option: FilterOption) {
    const newFilter = toggleOption(filter, option);
    setFilter(newFilter);
    onChange(newFilter);
  }

  const renderGroup = (title: string, options: FilterOption[], search?: ReactNode) => (
    <View key={title} role="group" aria-label={title}>
      <AppText role="heading" variant="captionStrong" color="mutedText">
        {title}
      </AppText>
      {search ? <View style={styles.search}>{search}</View> : null}
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={isOptionSelected(filter, option)}
            onPress={() => selectOption(option)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Sheet title={t('library.shelf.filters')}>
      {listFilterGroups().map(({ title, options }) => renderGroup(title, options))}
      {tags.length > 0 &&
        renderGroup(
          t('library.shelf.tag'),
          tagOptions,
          tags.length > MAX_SHOWN_TAG_COUNT && (
            <SearchInput
              label={t('library.shelf.searchTags')}
              value={tagText}
              onChangeText={setTagText}
            />
          ),
        )}
      <PushButton
        label={
          bookCount === undefined
            ? t('common.done')
            : t('library.shelf.showBooks', { count: bookCount })
        }
        onPress={closeSheet}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginVertical: 6 },
  option: { paddingVertical: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
