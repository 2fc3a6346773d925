import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/domain/numbers';
import { MAX_RATING, type Rating } from '@/domain/rating';
import { playStepHaptic } from '@/hooks/haptics';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { StarShapes, useRatingLabel } from './StarRow';

const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 2,
  PageDown: -2,
  End: MAX_RATING,
  Home: -MAX_RATING,
  Delete: -MAX_RATING,
  Backspace: -MAX_RATING,
};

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
  const getRatingAt = (x: number) => clamp(Math.ceil((x / starSize) * 2), 1, MAX_RATING);

  function previewRating(newRating: Rating | null) {
    setDraggedRating(newRating);
    onDrag?.(newRating);
  }
  function commitRating(newRating: Rating | null) {
    if (newRating !== shownRating) playStepHaptic();
    onChange(newRating);
  }
  const stepRating = (step: number) =>
    commitRating(clamp((rating ?? 0) + step, 0, MAX_RATING) || null);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => {
      if (getRatingAt(x) !== shownRating) playStepHaptic();
      previewRating(getRatingAt(x));
    })
    .onEnd(({ x }, isCompleted) => isCompleted && commitRating(getRatingAt(x)))
    .onFinalize(() => previewRating(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(10_000)
    .maxDistance(12)
    .onEnd(({ x }, isCompleted) => isCompleted && commitRating(getRatingAt(x)));

  const keyboardProps = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      stepRating(step);
    },
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not set the trait that lets VoiceOver adjust the value.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t('common.rating')}
        aria-valuemin={0}
        aria-valuemax={MAX_RATING}
        aria-valuenow={shownRating ?? 0}
        aria-valuetext={useRatingLabel(shownRating)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'increment') stepRating(1);
          if (actionName === 'decrement') stepRating(-1);
        }}
        // Without a handler, VoiceOver's double tap touches the centre and sets 2.5 stars.
        onAccessibilityTap={() => undefined}
        style={[styles.target, { width: starSize * 5 }]}
        {...keyboardProps}
      >
        <StarShapes rating={shownRating} starSize={starSize} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
});
