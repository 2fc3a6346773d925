import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CropEdge } from '@/domain/quoteScan/framing';
import { type Box, getCenter } from '@/domain/quoteScan/geometry';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { quoteScanColors } from '@/theme/quoteScanColors';

const STEP_FRACTION = 0.05;

interface CropHandleProps {
  edge: CropEdge;
  /** The crop frame in view coordinates. */
  frame: Box;
  /** The position of the edge in the image, from 0 to 1. */
  fraction: number;
  onStep(step: number): void;
}

/** The grip in the middle of one side. A screen reader adjusts it like a slider. */
export function CropHandle({ edge, frame, fraction, onStep }: CropHandleProps) {
  const { t } = useTranslation();
  const isVertical = edge === 'left' || edge === 'right';
  const x = isVertical ? frame[edge] : getCenter(frame).x;
  const y = isVertical ? getCenter(frame).y : frame[edge];
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t(`quoteScan.crop.edges.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? STEP_FRACTION : -STEP_FRACTION)
      }
      style={[styles.target, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
    >
      <View style={[styles.grip, isVertical && styles.verticalGrip]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 28,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: quoteScanColors.cropHandle,
  },
  verticalGrip: { width: 5, height: 28 },
});
