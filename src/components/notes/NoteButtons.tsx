import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { PushButton } from '../ui/PushButton';
import { RoundButton } from '../ui/RoundButton';
import { TextButton } from '../ui/TextButton';
import { NewNoteSheet } from './NewNoteSheet';

export function AddNoteButton({ bookId, isPrimary }: { bookId: string; isPrimary?: boolean }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <PushButton
      icon="add"
      label={t('notes.add')}
      variant={isPrimary ? 'primary' : 'secondary'}
      onPress={() => openSheet(<NewNoteSheet bookId={bookId} />)}
    />
  );
}

export function AskNotesButton({ bookId, isPrimary }: { bookId?: string; isPrimary?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PushButton
      icon="sparkles-outline"
      label={t('ask.title')}
      variant={isPrimary ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('AskNotes', bookId ? { bookId } : {})}
    />
  );
}

/** The ways out of an empty state, for one book or the library. */
export function FirstNoteButtons({ bookId }: { bookId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {bookId ? (
        <AddNoteButton bookId={bookId} isPrimary />
      ) : (
        <PushButton
          label={t('notes.chooseBook')}
          onPress={() => navigation.navigate('Shelf', {})}
        />
      )}
      <TextButton
        label={t('notes.importClippings')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}

/** The footer of the list. It stays one row high at every width and text size. */
export function NoteListButtons({ bookId }: { bookId?: string }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  if (!bookId) return <AskNotesButton isPrimary />;
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <AskNotesButton bookId={bookId} />
      </View>
      <RoundButton
        isPrimary
        icon="add"
        size={52}
        label={t('notes.add')}
        onPress={() => openSheet(<NewNoteSheet bookId={bookId} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
