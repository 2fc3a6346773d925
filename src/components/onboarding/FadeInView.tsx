import type { ViewProps } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** Fades and slides its content in when it mounts, unless motion is reduced. */
export function FadeInView({ delayMs = 0, style, ...props }: ViewProps & { delayMs?: number }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[style, !isMotionReduced && [styles.entrance, { animationDelay: delayMs }]]}
      {...props}
    />
  );
}

const styles = css.create({
  entrance: {
    animationName: css.keyframes({
      from: { opacity: 0, transform: [{ translateY: -10 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    }),
    animationDuration: 380,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  },
});
