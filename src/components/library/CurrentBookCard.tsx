import { useNavigation } from '@react-navigation/native';
import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import type { Book } from '@/domain/books/book';
import { usePositionQuery } from '@/hooks/queries/progressQueries';
import { joinDetails } from '@/i18n/format';
import { formatPosition } from '@/i18n/positionLabels';
import { getReadOrdinalLabel } from '@/i18n/readLabels';
import { BookCover } from '../books/BookCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LinearProgress } from '../ui/LinearProgress';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';

/** The book being read, tinted by its cover, with a button that starts a session. */
export function CurrentBookCard({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { data: progress } = usePositionQuery(book.id);
  const { id: bookId, title } = book;
  const details = joinDetails(
    progress && formatPosition(progress.read, progress.position),
    book.finishedReadCount > 0 && getReadOrdinalLabel(book.finishedReadCount + 1),
  );
  const getTint = (alpha: number) => colord(book.spineColor).alpha(alpha).toRgbString();
  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <LinearGradient
        colors={[getTint(0.2), getTint(0.05)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={t('library.currentBook', { title, details })}
        onPress={() => navigation.navigate('Book', { bookId })}
        style={styles.book}
      >
        <BookCover book={book} width={42} />
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="mutedText"
            maxFontSizeMultiplier={1.5}
            style={styles.details}
          >
            {details}
          </AppText>
          {progress?.read.length ? (
            <LinearProgress fraction={progress.position / progress.read.length} />
          ) : null}
        </View>
      </Touchable>
      <RoundButton
        icon="play"
        label={t('library.startSession', { title })}
        isPrimary
        onPress={() => navigation.navigate('SessionSetup', { bookId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10, overflow: 'hidden' },
  book: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  details: { marginTop: 1, marginBottom: 6 },
});
