import { startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { type Rating, toStars } from '@/domain/rating';
import { getPreviousRating, type ReadHistory } from '@/domain/reads/readHistory';
import { useReadHistoryQuery } from '@/hooks/queries/readQueries';
import { showErrorToast } from '@/hooks/toasts';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { RatingInput } from '../rating/RatingInput';
import { AppText } from '../ui/AppText';
import { ClearButton } from '../ui/ClearButton';

const STAR_SIZE = 38;

/** Shows the book's rating, and rates its latest read. */
export function BookRating({ history }: { history: ReadHistory }) {
  const { t } = useTranslation();
  const { reads } = useServices();
  const { book } = history;
  const { refetch } = useReadHistoryQuery(book.id);
  // Each key press steps from the previous one, even while that one is still being saved.
  const [rating, setOptimisticRating] = useOptimistic(book.displayRating);
  const [draggedRating, setDraggedRating] = useState<Rating | null>(null);
  const shownRating = draggedRating ?? rating;
  const isFromEarlierRead =
    history.reads.at(-1)?.rating === null && getPreviousRating(history) !== null;

  function saveRating(newRating: Rating | null) {
    startTransition(async () => {
      setOptimisticRating(newRating);
      await reads.rateBook(book.id, newRating).catch(showErrorToast);
      await refetch();
    });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.side}>
          {rating !== null && !isFromEarlierRead && (
            <ClearButton label={t('common.clearRating')} onPress={() => saveRating(null)} />
          )}
        </View>
        <RatingInput
          rating={rating}
          starSize={STAR_SIZE}
          onChange={saveRating}
          onDrag={setDraggedRating}
        />
        <AppText
          aria-hidden
          variant="strong"
          isCentered
          maxFontSizeMultiplier={1.5}
          style={styles.side}
        >
          {shownRating === null ? '' : formatNumber(toStars(shownRating))}
        </AppText>
      </View>
      {isFromEarlierRead && (
        <AppText variant="caption" color="mutedText" isCentered style={styles.hint}>
          {t('reads.book.earlierRating')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -8, marginBottom: -12 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  side: { width: MIN_TOUCH_SIZE },
  hint: { marginBottom: 4 },
});
