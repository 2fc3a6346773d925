import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
}

export function TextButton({ label, color = 'accentText', style, ...props }: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <AppText variant="strong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
