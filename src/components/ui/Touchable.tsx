import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '@/theme/metrics';

const TransitionPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?(): void;
}

/** The base of every control: a button, unless `role` says otherwise, that shows when it is pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <TransitionPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: disabled ? 0.45 : isPressed ? 0.75 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: durationsMs.press,
        },
      ]}
      {...props}
    />
  );
}
