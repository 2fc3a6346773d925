import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NoteBookHeader } from '@/components/notes/NoteBookHeader';
import { FirstNoteButtons, NoteListButtons } from '@/components/notes/NoteButtons';
import { NoteList } from '@/components/notes/NoteList';
import { Chip } from '@/components/ui/Chip';
import { MessageView } from '@/components/ui/MessageView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useServices } from '@/contexts/services';
import { NOTE_KINDS } from '@/domain/notes/noteEntry';
import { useNoteCountQuery } from '@/hooks/queries/noteQueries';
import { useAction } from '@/hooks/useAction';
import { useDebouncedText } from '@/hooks/useDebouncedText';
import type { ScreenProps } from '@/navigation/routes';
import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/metrics';

const KIND_OPTIONS = ['all', ...NOTE_KINDS] as const;

export function NotesScreen({ route }: ScreenProps<'Notes'>) {
  const bookId = route.params?.bookId;
  const { t } = useTranslation();
  const { notes } = useServices();
  const { data: entryCount } = useNoteCountQuery(bookId);
  const [text, setText] = useState('');
  const [kind, setKind] = useState<(typeof KIND_OPTIONS)[number]>('all');
  const searchText = useDebouncedText(text);
  const exportMarkdown = useAction(notes.exportMarkdown);
  const clearFilter = useCallback(() => {
    setText('');
    setKind('all');
  }, []);

  if (entryCount === 0) {
    return (
      <Screen title={t('notes.title')}>
        <MessageView
          icon="create-outline"
          title={t('notes.emptyTitle')}
          message={t(bookId ? 'notes.emptyBook' : 'notes.emptyLibrary')}
        >
          <FirstNoteButtons bookId={bookId} />
        </MessageView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('notes.title')}
      isScrollable={false}
      actions={
        bookId ? (
          <RoundButton
            icon="share-outline"
            label={t('notes.exportMarkdown')}
            onPress={() => exportMarkdown.run(bookId)}
          />
        ) : null
      }
      footer={
        // During a search, the space above the keyboard goes to the results.
        text === '' && <NoteListButtons bookId={bookId} />
      }
    >
      <View style={styles.controls}>
        {bookId ? <NoteBookHeader bookId={bookId} /> : null}
        <SearchInput label={t('notes.search')} value={text} onChangeText={setText} />
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('notes.filter')}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {KIND_OPTIONS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`notes.filters.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      </View>
      <NoteList
        bookId={bookId}
        kind={kind === 'all' ? undefined : kind}
        text={searchText}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6 },
  chips: { gap: 8 },
  chip: { minWidth: MIN_TOUCH_SIZE },
});
