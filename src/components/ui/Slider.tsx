import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/domain/numbers';

/** Step count of each accessibility action and key. */
const STEP_COUNTS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 2,
  PageDown: -2,
  End: Infinity,
  Home: -Infinity,
  Delete: -Infinity,
  Backspace: -Infinity,
};

interface SliderProps extends Pick<ViewProps, 'children' | 'style' | 'onLayout'> {
  label: string;
  value: number;
  /** The minimum is 0. */
  maxValue: number;
  valueText: string;
  /** Change of `value` per arrow key or screen-reader swipe. */
  step?: number;
  getValueAt(point: { x: number; y: number }): number;
  /** Called once per tap, key press or completed drag. */
  onChange(value: number): void;
  /** Called with the value under the finger during a drag, and with null when it ends. */
  onDrag(value: number | null): void;
}

/** Makes its children one control that is set by tap, horizontal drag, keyboard or screen reader. */
export function Slider({
  label,
  value,
  maxValue,
  valueText,
  step = 1,
  getValueAt,
  onChange,
  onDrag,
  style,
  ...viewProps
}: SliderProps) {
  const clampValue = (newValue: number) => clamp(newValue, 0, maxValue);
  function completeGesture(point: { x: number; y: number }, isCompleted: boolean) {
    if (isCompleted) onChange(clampValue(getValueAt(point)));
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate((point) => onDrag(clampValue(getValueAt(point))))
    .onEnd(completeGesture)
    .onFinalize(() => onDrag(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(10_000)
    .maxDistance(12)
    .onEnd(completeGesture);

  /** Returns whether `actionName` is one that changes the value. */
  function stepValue(actionName: string): boolean {
    const stepCount = STEP_COUNTS[actionName];
    if (stepCount) onChange(clampValue(value + stepCount * step));
    return Boolean(stepCount);
  }
  const keyboardProps = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (stepValue(event.nativeEvent.key)) event.preventDefault();
    },
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not set the trait that lets VoiceOver adjust the value.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={Math.floor(value)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepValue(nativeEvent.actionName)}
        // Without a handler, VoiceOver's double tap touches the centre and sets the middle value.
        onAccessibilityTap={() => undefined}
        style={[styles.target, style]}
        {...keyboardProps}
        {...viewProps}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { cursor: 'pointer', pointerEvents: 'box-only' },
});
