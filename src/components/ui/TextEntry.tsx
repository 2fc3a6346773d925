import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { colord } from 'colord';
import { type ComponentType, type Ref, use } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CurrentSheetContext } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import { fontFamilies } from '@/theme/typography';

/** Android draws `selectionColor` as given behind selected text; iOS makes it translucent. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

export interface TextEntryProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no box. Inside a sheet it lifts the sheet above the keyboard. */
export function TextEntry({ style, ...props }: TextEntryProps) {
  const { colors, isDark } = useAppTheme();
  const Input = (
    use(CurrentSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<TextEntryProps>;
  return (
    <Input
      placeholderTextColor={colors.mutedText}
      selectionColor={colord(colors.accentFill).alpha(SELECTION_OPACITY).toHex()}
      selectionHandleColor={colors.accentFill}
      cursorColor={colors.accentFill}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
