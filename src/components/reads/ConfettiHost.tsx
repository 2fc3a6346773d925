import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { confettiColors } from '@/theme/confettiColors';

const DURATION_MS = 2_400;

/** Multiples of an irrational `step` spread evenly over 0 to 1 with no visible pattern. */
const getFraction = (index: number, step: number) => (index * step) % 1;

/** Distances are fractions of the screen. Pieces start from alternate sides. */
const PIECES = Array.from({ length: 56 }, (_, index) => ({
  isFromLeft: index % 2 === 0,
  distanceX: 0.1 + 0.75 * getFraction(index, Math.SQRT2),
  distanceY: 0.25 + 0.45 * getFraction(index * index, Math.E),
  rotationCount: 1 + 3 * getFraction(index, Math.PI),
  color: confettiColors[Math.floor(index / 2) % confettiColors.length],
}));

const useBurstStore = create(() => ({ isVisible: false }));

export function launchConfetti(): void {
  if (useBurstStore.getState().isVisible) return;
  useBurstStore.setState({ isVisible: true });
  setTimeout(() => useBurstStore.setState({ isVisible: false }), DURATION_MS);
}

type ConfettiPieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function ConfettiPiece({
  isFromLeft,
  distanceX,
  distanceY,
  rotationCount,
  color,
  progress,
}: ConfettiPieceProps) {
  const { width, height } = useSafeAreaFrame();
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const easedTime = 1 - (1 - time) ** 5;
    return {
      opacity: interpolate(time, [0, 0.75, 1], [1, 1, 0]),
      transform: [
        { translateX: width * (isFromLeft ? distanceX * easedTime : 1 - distanceX * easedTime) },
        { translateY: height * (0.65 - distanceY * easedTime + 0.55 * time * time) },
        { rotate: `${360 * rotationCount * time}deg` },
        { scaleY: 0.65 + 0.35 * Math.cos(12 * rotationCount * time) },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, animatedStyle]} />;
}

function ConfettiBurst() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return (
    <View aria-hidden style={styles.layer}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} {...piece} progress={progress} />
      ))}
    </View>
  );
}

/** Draws the burst that `launchConfetti` starts, unless motion is reduced. */
export function ConfettiHost() {
  const isVisible = useBurstStore((burst) => burst.isVisible);
  const isMotionReduced = useReducedMotion();
  return isVisible && !isMotionReduced ? <ConfettiBurst /> : null;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0, left: 0, width: 8, height: 13, borderRadius: 2 },
});
