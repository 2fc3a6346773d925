import type { ReactNode } from 'react';
import { playStepHaptic } from '@/hooks/haptics';
import { Slider } from '../ui/Slider';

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
  itemCount,
  selectedIndex,
  getIndexAt,
  onSelect,
  ...sliderProps
}: ChartSliderProps) {
  function selectItem(index: number | null) {
    if (index === null || index === selectedIndex) return;
    playStepHaptic();
    onSelect(index);
  }
  return (
    <Slider
      {...sliderProps}
      value={selectedIndex}
      maxValue={itemCount - 1}
      getValueAt={getIndexAt}
      onChange={selectItem}
      onDrag={selectItem}
    />
  );
}
