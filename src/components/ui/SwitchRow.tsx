import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useAppTheme } from '@/contexts/theme';
import { durationsMs, radii } from '@/theme/metrics';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'icon' | 'description' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch: the whole row is its touch target and label. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.accentSolid : colors.inactiveFill },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.onAccent,
                transform: [{ translateX: isOn ? 20 : 0 }],
                transitionProperty: 'transform',
                transitionDuration: isMotionReduced ? 0 : durationsMs.tab,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
