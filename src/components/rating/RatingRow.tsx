import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '@/domain/rating';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { ClearButton } from '../ui/ClearButton';
import { Icon } from '../ui/Icon';
import { RatingInput } from './RatingInput';

const STAR_SIZE = 32;

interface RatingRowProps {
  rating: Rating | null;
  onChange(rating: Rating | null): void;
}

/** The rating control as a line of a `RowGroup`. */
export function RatingRow({ rating, onChange }: RatingRowProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon name="star-outline" color="accentText" />
        <AppText variant="label">{t('common.rating')}</AppText>
      </View>
      <View style={styles.controls}>
        {rating !== null && (
          <ClearButton label={t('common.clearRating')} onPress={() => onChange(null)} />
        )}
        <RatingInput rating={rating} starSize={STAR_SIZE} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flexGrow: 1, minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The fixed width keeps the stars from moving under a drag when the clear button appears.
  controls: {
    width: STAR_SIZE * 5 + MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
