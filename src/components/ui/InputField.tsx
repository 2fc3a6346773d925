import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';
import { AppText } from './AppText';
import { TextEntry, type TextEntryProps } from './TextEntry';

export interface InputFieldProps extends TextEntryProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function InputField({
  label,
  hint,
  errorMessage,
  containerStyle,
  style,
  onBlur,
  ...props
}: InputFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = errorMessage
    ? colors.errorText
    : isFocused
      ? colors.accentFill
      : colors.border;
  return (
    <View style={[styles.container, containerStyle]}>
      <AppText aria-hidden variant="captionStrong" color="mutedText" style={styles.caption}>
        {label}
      </AppText>
      <TextEntry
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { backgroundColor: colors.cardBackground, borderColor },
          style,
        ]}
        {...props}
      />
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="errorText" style={styles.caption}>
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="mutedText" style={styles.caption}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 5 },
  caption: { marginHorizontal: 4 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.medium,
    borderWidth: 1,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
