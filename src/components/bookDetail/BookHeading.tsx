import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/contexts/theme';
import { type Book, getBookLength } from '@/domain/books/book';
import { clamp } from '@/domain/numbers';
import { joinDetails } from '@/i18n/format';
import { formatEditionLength } from '@/i18n/readLabels';
import { GUTTER } from '@/theme/metrics';
import { BookCover } from '../books/BookCover';
import { formatYear } from '../books/bookLabels';
import { AppText } from '../ui/AppText';
import { SkeletonBlock } from '../ui/SkeletonBlock';

/** How far the gradient reaches past the cover. More would lower the contrast of the details. */
const GRADIENT_EXTENSION = 130;
/** Solid colour above the gradient, which fills the status bar and an overscroll. */
const OVERSCROLL_HEIGHT = 800;
const MAX_LARGE_TITLE_LENGTH = 70;

const useCoverWidth = () => Math.round(clamp(useSafeAreaFrame().height / 5, 112, 168));

/** Scrolls with the content. As the first child of the screen, it lies behind the others. */
export function CoverGradient({ color }: { color: string }) {
  const { isDark } = useAppTheme();
  const height =
    OVERSCROLL_HEIGHT + useSafeAreaInsets().top + useCoverWidth() * 1.5 + GRADIENT_EXTENSION;
  const getTint = (alpha: number) => colord(color).alpha(alpha).toRgbString();
  return (
    <LinearGradient
      colors={[getTint(isDark ? 0.6 : 0.45), getTint(0)]}
      locations={[OVERSCROLL_HEIGHT / height, 1]}
      style={[styles.gradient, { height }]}
    />
  );
}

export function BookHeading({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { format, year } = book;
  return (
    <View style={styles.heading}>
      <BookCover book={book} width={useCoverWidth()} />
      <AppText
        role="heading"
        variant={book.title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'heading'}
        maxFontSizeMultiplier={1.5}
        isCentered
        style={[styles.text, styles.title]}
      >
        {book.title}
      </AppText>
      {book.authors.length > 0 && (
        <AppText variant="label" isCentered style={styles.text}>
          {book.authors.join(', ')}
        </AppText>
      )}
      <AppText variant="caption" color="mutedText" isCentered style={styles.text}>
        {joinDetails(
          year !== null && formatYear(year),
          formatEditionLength({ format, length: getBookLength(book, format) }),
          t(`common.formats.${format}`),
        )}
      </AppText>
    </View>
  );
}

export function BookHeadingSkeleton() {
  const width = useCoverWidth();
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width={width} height={width * 1.5} borderRadius={6} />
      <SkeletonBlock width="60%" height={26} />
      <SkeletonBlock width="45%" height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  heading: { alignItems: 'center', gap: 2 },
  text: { maxWidth: '100%' },
  title: { marginTop: 14 },
  skeleton: { alignItems: 'center', gap: GUTTER },
});
