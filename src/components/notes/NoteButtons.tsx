import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '@/contexts/sheets';
import { PushButton } from '../ui/PushButton';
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
