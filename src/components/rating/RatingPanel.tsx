import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Rating, toStars } from '@/domain/rating';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';
import { RatingInput } from './RatingInput';

const STAR_SIZE = 56;

interface RatingPanelProps {
  rating: Rating | null;
  /** The rating of an earlier read, shown for comparison. */
  previousRating: Rating | null;
  onChange(rating: Rating | null): void;
}

/** The rating control at its largest, with its value and a clear button. */
export function RatingPanel({ rating, previousRating, onChange }: RatingPanelProps) {
  const { t } = useTranslation();
  const [draggedRating, setDraggedRating] = useState<Rating | null>(null);
  const shownRating = draggedRating ?? rating;
  return (
    <View style={styles.panel}>
      <RatingInput
        rating={rating}
        starSize={STAR_SIZE}
        onChange={onChange}
        onDrag={setDraggedRating}
      />
      <View aria-hidden style={styles.value}>
        {shownRating === null ? (
          <AppText variant="button" color="mutedText" maxFontSizeMultiplier={1.5}>
            {t('reads.finish.rateHint')}
          </AppText>
        ) : (
          <AppText variant="title">{formatNumber(toStars(shownRating))}</AppText>
        )}
      </View>
      <View style={styles.footer}>
        {previousRating !== null && (
          <AppText color="mutedText" isCentered style={styles.previousRating}>
            {t('reads.finish.previousRating', { count: toStars(previousRating) })}
          </AppText>
        )}
        {rating !== null && (
          <TextButton
            label={t('common.clear')}
            aria-label={t('common.clearRating')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

// The minimum heights keep a sheet, and so the stars, from moving when a rating is set.
const styles = StyleSheet.create({
  panel: { alignItems: 'center', marginTop: 4, marginBottom: -8 },
  value: { minHeight: 48, justifyContent: 'center' },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: -10,
  },
  previousRating: { flexShrink: 1 },
});
