import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NoteKind } from '@/domain/notes/noteEntry';
import { useNoteListQuery } from '@/hooks/queries/noteQueries';
import { GUTTER } from '@/theme/metrics';
import { listKeyboardProps } from '../ui/listKeyboardProps';
import { MessageView } from '../ui/MessageView';
import { PushButton } from '../ui/PushButton';
import { QueryView } from '../ui/QueryView';
import { NoteCard } from './NoteCard';

const ESTIMATED_CARD_HEIGHT = 130;

interface NoteListProps {
  bookId?: string;
  kind?: NoteKind;
  text: string;
  onClearFilter(): void;
}

export const NoteList = memo(function NoteList({
  bookId,
  kind,
  text,
  onClearFilter,
}: NoteListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<LegendListRef>(null);
  const query = useNoteListQuery({ bookIds: bookId ? [bookId] : undefined, kind, text });
  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [kind, text]);

  if (query.error || !query.data?.length) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
        <QueryView query={query}>
          {() => (
            <MessageView
              icon="search"
              title={t('notes.noMatchTitle')}
              message={t(text ? 'notes.noMatchMessage' : 'notes.noneOfKind')}
            >
              <PushButton
                label={t('notes.showEverything')}
                variant="secondary"
                onPress={onClearFilter}
              />
            </MessageView>
          )}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    <LegendList
      ref={listRef}
      recycleItems
      data={query.data}
      extraData={text}
      keyExtractor={(entry) => `${entry.kind}:${entry.id}`}
      estimatedItemSize={ESTIMATED_CARD_HEIGHT}
      maintainVisibleContentPosition={false}
      {...listKeyboardProps}
      onEndReached={query.loadNextPage}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <NoteCard entry={item} hasBookTitle={!bookId} query={text} />
        </View>
      )}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      style={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  message: { flexGrow: 1, paddingHorizontal: GUTTER },
});
