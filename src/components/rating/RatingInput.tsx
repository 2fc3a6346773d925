import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_RATING, type Rating } from '@/domain/rating';
import { playStepHaptic } from '@/hooks/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { Slider } from '../ui/Slider';
import { StarShapes, useRatingLabel } from './StarRow';

interface RatingInputProps {
  rating: Rating | null;
  /** Width and height of one star's cell. */
  starSize: number;
  /** Called once per tap, key press or completed drag. */
  onChange(rating: Rating | null): void;
  /** Called with the rating under the finger during a drag, and with null when it ends. */
  onDrag?(rating: Rating | null): void;
}

/** Sets a rating by tapping half a star, dragging across, the keyboard or a screen reader. */
export function RatingInput({ rating, starSize, onChange, onDrag }: RatingInputProps) {
  const { t } = useTranslation();
  const [draggedRating, setDraggedRating] = useState<Rating | null>(null);
  const shownRating = draggedRating ?? rating;

  function previewRating(newRating: Rating | null) {
    if (newRating !== null && newRating !== shownRating) playStepHaptic();
    setDraggedRating(newRating);
    onDrag?.(newRating);
  }
  function commitRating(newRating: Rating | null) {
    if (newRating !== shownRating) playStepHaptic();
    onChange(newRating);
  }

  return (
    <Slider
      label={t('common.rating')}
      value={shownRating ?? 0}
      maxValue={MAX_RATING}
      valueText={useRatingLabel(shownRating)}
      getValueAt={({ x }) => Math.max(1, Math.ceil((x / starSize) * 2))}
      onChange={(value) => commitRating(value || null)}
      onDrag={previewRating}
      style={[styles.target, { width: starSize * 5 }]}
    >
      <StarShapes rating={shownRating} starSize={starSize} />
    </Slider>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
