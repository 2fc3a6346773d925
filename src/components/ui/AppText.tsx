import { Children, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/announcements';
import type { ColorName } from '@/theme/colors';
import { type TextVariant, textVariants } from '@/theme/typography';

/** Display sizes are already large, so they grow less with the system text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  countdown: 1,
  title: 1.2,
  heading: 1.5,
};

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** On phones, `Text` ignores `aria-live`, and `role="alert"` announces nothing. */
function AnnouncedText(props: TextProps) {
  const text = Children.toArray(props.children)
    .filter((child) => typeof child !== 'object')
    .join('');
  useAnnouncement(props['aria-label'] ?? text, { isAlert: props.role === 'alert' });
  return <Text {...props} />;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useAppTheme();
  const Component = props['aria-live'] || props.role === 'alert' ? AnnouncedText : Text;
  return (
    <Component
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
