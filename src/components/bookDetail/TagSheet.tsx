import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { toTagKey } from '@/domain/books/textKeys';
import { splitTags, suggestTags } from '@/domain/reads/tags';
import { useBookQuery } from '@/hooks/queries/bookQueries';
import { useLibraryTagsQuery } from '@/hooks/queries/libraryQueries';
import { showErrorToast } from '@/hooks/toasts';
import { getErrorMessage } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { Chip } from '../ui/Chip';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { InputField } from '../ui/InputField';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';

/** Adds and removes a book's tags. Each change is saved at once. */
export function TagSheet({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const { books } = useServices();
  const { closeSheet } = useCurrentSheet();
  const bookTags = useBookQuery(bookId).data?.tags ?? [];
  const libraryTags = useLibraryTagsQuery().data?.map((tag) => tag.name) ?? [];
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const typedTags = splitTags(text);
  const lastTypedTag = typedTags.at(-1) ?? '';
  const suggestions = suggestTags(libraryTags, bookTags, lastTypedTag);
  const isNewTag = [...bookTags, ...suggestions, ''].every(
    (tag) => toTagKey(tag) !== toTagKey(lastTypedTag),
  );

  /** Clears the field before saving, so that typing can continue, and restores it on failure. */
  async function addTags(tags: string[]): Promise<boolean> {
    setText('');
    setErrorMessage(undefined);
    try {
      if (tags.some(Boolean)) await books.addTags(bookId, tags);
      return true;
    } catch (error) {
      setText(text);
      setErrorMessage(getErrorMessage(error));
      return false;
    }
  }

  return (
    <Sheet
      title={t('reads.tags.title')}
      onRequestClose={useSheetDiscardGuard(typedTags.some(Boolean))}
    >
      <InputField
        label={t('reads.tags.field')}
        hint={t('reads.tags.hint')}
        value={text}
        errorMessage={errorMessage}
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={() => addTags(typedTags)}
      />
      <View style={styles.chips}>
        {bookTags.map((tag) => (
          <Chip
            key={tag}
            icon="checkmark"
            label={tag}
            isSelected
            onPress={() => books.removeTag(bookId, tag).catch(showErrorToast)}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            isSelected={false}
            onPress={() => addTags([...typedTags.slice(0, -1), tag])}
          />
        ))}
        {isNewTag && (
          <Chip
            icon="add"
            label={t('reads.tags.create', { tag: lastTypedTag })}
            onPress={() => addTags(typedTags)}
          />
        )}
      </View>
      <PushButton
        label={t('common.done')}
        onPress={async () => (await addTags(typedTags)) && closeSheet()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    columnGap: 6,
  },
});
