import { StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isPrimary?: boolean;
  size?: number;
}

export function RoundButton({
  icon,
  label,
  isPrimary,
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: RoundButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size },
        !isPrimary && { backgroundColor: colors.controlBackground },
        style,
      ]}
      {...props}
    >
      {isPrimary && <BrandGradient />}
      <Icon name={icon} size={size / 2} color={isPrimary ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
