import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** The small cross that empties a field. `label` is its accessible name. */
export function ClearButton({ label, style, ...props }: TouchableProps & { label: string }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name="close-circle" size={18} color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
