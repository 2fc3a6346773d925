import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/domain/numbers';
import { playStepHaptic } from '@/hooks/haptics';

const STEPS: Record<string, number> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

interface ChartSliderProps {
  label: string;
  itemCount: number;
  selectedIndex: number;
  /** Describes the selected item. */
  valueText: string;
  getIndexAt(point: { x: number; y: number }): number;
  onSelect(index: number): void;
  children: ReactNode;
}

/** Makes a chart one control, whose items are selected by tap, drag, arrow key or screen reader. */
export function ChartSlider({
  label,
  itemCount,
  selectedIndex,
  valueText,
  getIndexAt,
  onSelect,
  children,
}: ChartSliderProps) {
  function selectItem(requestedIndex: number) {
    const index = clamp(requestedIndex, 0, itemCount - 1);
    if (index === selectedIndex) return;
    playStepHaptic();
    onSelect(index);
  }
  const stepSelection = (action: string) => selectItem(selectedIndex + (STEPS[action] ?? 0));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-10, 10])
      .failOffsetY([-10, 10])
      .onUpdate((point) => selectItem(getIndexAt(point))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(10_000)
      .maxDistance(10)
      .onEnd((point, isCompleted) => isCompleted && selectItem(getIndexAt(point))),
  );
  const keyboardProps = {
    onKeyDown: (event: { nativeEvent: { key: string } }) => stepSelection(event.nativeEvent.key),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={itemCount}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => stepSelection(event.nativeEvent.actionName)}
        style={styles.target}
        {...keyboardProps}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { cursor: 'pointer', pointerEvents: 'box-only' },
});
