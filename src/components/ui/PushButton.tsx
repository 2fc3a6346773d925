import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accentSolid', foreground: 'onAccent' },
  secondary: { background: 'controlBackground', foreground: 'text' },
  destructive: { background: 'errorTint', foreground: 'errorText' },
} as const;

interface PushButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
}

export function PushButton({
  label,
  icon,
  variant = 'primary',
  isBusy,
  style,
  onPress,
  ...props
}: PushButtonProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {variant === 'primary' && <BrandGradient />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
