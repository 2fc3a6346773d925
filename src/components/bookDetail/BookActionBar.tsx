import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import { findLatestRead, type ReadHistory } from '@/domain/reads/readHistory';
import { getStartReadingLabel } from '@/i18n/readLabels';
import { radii, shadows } from '@/theme/metrics';
import { NewNoteSheet } from '../notes/NewNoteSheet';
import { ProgressLogSheet } from '../progress/ProgressLogSheet';
import { PushButton } from '../ui/PushButton';
import { RoundButton } from '../ui/RoundButton';

const BUTTON_SIZE = 50;

interface BookActionBarProps {
  history: ReadHistory;
  onStartReading(): void;
}

/** The floating bar with the main action for the book's shelf. */
export function BookActionBar({ history, onStartReading }: BookActionBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { id: bookId, finishedReadCount } = history.book;
  const activeRead = findLatestRead(history, 'active');

  function getMainAction() {
    if (!activeRead) {
      const icon = finishedReadCount > 0 ? 'repeat' : 'book';
      return { icon, label: getStartReadingLabel(history), onPress: onStartReading } as const;
    }
    if (activeRead.activity.hasActiveSession) {
      const onPress = () => navigation.navigate('ActiveSession', undefined, { pop: true });
      return { icon: 'timer', label: t('reads.book.openSession'), onPress } as const;
    }
    const onPress = () => navigation.navigate('SessionSetup', { bookId });
    return { icon: 'play', label: t('reads.book.startSession'), onPress } as const;
  }

  return (
    <View
      style={[styles.bar, { backgroundColor: colors.sheetBackground, borderColor: colors.border }]}
    >
      {activeRead && (
        <RoundButton
          icon="bookmark-outline"
          label={t('reads.book.logProgress')}
          size={BUTTON_SIZE}
          onPress={() => openSheet(<ProgressLogSheet bookId={bookId} />)}
        />
      )}
      <RoundButton
        icon="create-outline"
        label={t('reads.book.addNote')}
        size={BUTTON_SIZE}
        onPress={() => openSheet(<NewNoteSheet bookId={bookId} />)}
      />
      <PushButton {...getMainAction()} style={styles.mainButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderWidth: 1,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  mainButton: { flex: 1, minHeight: BUTTON_SIZE, paddingVertical: 2, borderRadius: radii.full },
});
