import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import type { ColorName } from '@/theme/colors';
import { type TextVariant, textVariants } from '@/theme/typography';

/** Display sizes are already large, so they grow less with the system text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  countdown: 1,
  title: 1.2,
  heading: 1.5,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
      {...props}
    />
  );
}
