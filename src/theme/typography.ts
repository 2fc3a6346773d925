import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  serif: 'Fraunces_600SemiBold',
} as const;

function defineStyle(weight: keyof typeof fontFamilies, fontSize: number, lineHeight: number) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize < 15 ? -0.15 : -0.3,
  };
}

export const textVariants = {
  countdown: { ...defineStyle('bold', 64, 76), fontVariant: ['tabular-nums'] },
  title: defineStyle('extraBold', 30, 40),
  heading: defineStyle('bold', 22, 30),
  section: defineStyle('bold', 17, 24),
  button: defineStyle('semibold', 16, 22),
  paragraph: defineStyle('medium', 16, 24),
  label: defineStyle('semibold', 14, 21),
  strong: defineStyle('bold', 14, 21),
  body: defineStyle('medium', 14, 21),
  caption: defineStyle('medium', 13, 18),
  captionStrong: defineStyle('semibold', 13, 18),
  tiny: defineStyle('semibold', 11, 14),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
