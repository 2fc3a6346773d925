import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import { clamp } from '@/domain/numbers';

interface RingProgressProps {
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  size: number;
  strokeWidth: number;
  /** Centred in the ring; states the value in text. */
  children: ReactNode;
}

export function RingProgress({ fraction, size, strokeWidth, children }: RingProgressProps) {
  const { colors } = useAppTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.controlBackground} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.accentFill}
            strokeLinecap="round"
            strokeDasharray={`${circumference * clamp(fraction, 0, 1)} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
