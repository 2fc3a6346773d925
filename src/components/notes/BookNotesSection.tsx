import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNoteCountQuery, useNoteListQuery } from '@/hooks/queries/noteQueries';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { TextButton } from '../ui/TextButton';
import { AddNoteButton, AskNotesButton } from './NoteButtons';
import { NoteCard } from './NoteCard';

const PREVIEW_COUNT = 3;

/** The latest notes, quotes and voice notes of a book, for Book Detail. */
export function BookNotesSection({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entryCount = 0 } = useNoteCountQuery(bookId);
  const query = useNoteListQuery({ bookIds: [bookId] }, PREVIEW_COUNT);
  return (
    <View>
      <SectionHeader title={t('notes.title')} count={entryCount || undefined}>
        {entryCount > 0 && (
          <TextButton
            label={t('common.seeAll')}
            aria-label={t('notes.seeAll')}
            onPress={() => navigation.navigate('Notes', { bookId })}
          />
        )}
      </SectionHeader>
      <QueryView query={query} skeleton={<SkeletonBlock height={88} />}>
        {(entries) => (
          <View style={styles.cards}>
            {entries.map((entry) => (
              <NoteCard key={entry.id} entry={entry} />
            ))}
            {entries.length === 0 && (
              <Card>
                <AppText color="mutedText">{t('notes.emptyBook')}</AppText>
              </Card>
            )}
            <ButtonRow>
              <AddNoteButton bookId={bookId} />
              {entries.length > 0 && <AskNotesButton bookId={bookId} />}
            </ButtonRow>
          </View>
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
});
