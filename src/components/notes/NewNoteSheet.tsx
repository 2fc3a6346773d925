import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '@/contexts/sheets';
import { MenuSheet } from '../ui/MenuSheet';
import { RecorderSheet } from './RecorderSheet';

/** Offers the four ways to add to a book's notes. */
export function NewNoteSheet({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return (
    <MenuSheet
      title={t('notes.addTitle')}
      items={[
        {
          icon: 'create-outline',
          label: t('notes.write'),
          description: t('notes.writeHint'),
          onPress: () => navigation.navigate('NoteEditor', { bookId }),
        },
        {
          icon: 'text-outline',
          label: t('notes.typeQuote'),
          description: t('notes.typeQuoteHint'),
          onPress: () => navigation.navigate('QuoteEditor', { bookId }),
        },
        {
          icon: 'scan-outline',
          label: t('notes.scanQuote'),
          description: t('notes.scanQuoteHint'),
          onPress: () => navigation.navigate('QuoteScan', { bookId }),
        },
        {
          icon: 'mic-outline',
          label: t('notes.record'),
          description: t('notes.recordHint'),
          onPress: () => openSheet(<RecorderSheet bookId={bookId} />),
        },
      ]}
    />
  );
}
