import type { DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  borderRadius = radii.medium,
}: SkeletonBlockProps) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { height, width, borderRadius, backgroundColor: colors.controlBackground },
        !isMotionReduced && styles.pulse,
      ]}
    />
  );
}

const styles = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 0.35 }, to: { opacity: 1 } }),
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
