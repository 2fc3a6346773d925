import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '@/components/books/BookCover';
import { StarShapes } from '@/components/rating/StarRow';
import { AppText } from '@/components/ui/AppText';
import { useAppTheme } from '@/contexts/theme';
import { getYear } from '@/domain/localDate';
import { useToday } from '@/hooks/useToday';
import { radii, shadows } from '@/theme/metrics';
import { onboardingColors } from '@/theme/onboardingColors';
import { FadeInView } from './FadeInView';

const BOOK = {
  title: 'Middlemarch',
  authors: ['George Eliot'],
  spineColor: onboardingColors.green,
  coverPath: null,
  coverUrl: null,
};
const READS = [
  { name: 'third', rating: 10, yearsAgo: 0 },
  { name: 'second', rating: 9, yearsAgo: 4 },
  { name: 'first', rating: 7, yearsAgo: 11 },
] as const;

export function RereadsIllustration() {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const currentYear = getYear(useToday());
  const backgroundColor = isDark ? colors.controlBackground : colors.selectedControlBackground;
  return (
    <View style={styles.column}>
      <View style={styles.cover}>
        <BookCover book={BOOK} width={98} />
      </View>
      {READS.map(({ name, rating, yearsAgo }, index) => (
        <FadeInView
          key={name}
          delayMs={(READS.length - index) * 120}
          style={[styles.read, { backgroundColor }]}
        >
          <AppText variant="strong" allowFontScaling={false}>
            {t(`settings.onboarding.rereads.${name}`)}
          </AppText>
          <AppText color="mutedText" allowFontScaling={false} style={styles.year}>
            {currentYear - yearsAgo}
          </AppText>
          <StarShapes rating={rating} starSize={21} />
        </FadeInView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: 8 },
  cover: { alignItems: 'center', marginBottom: 10 },
  read: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.medium,
    boxShadow: shadows.control,
  },
  year: { flex: 1 },
});
