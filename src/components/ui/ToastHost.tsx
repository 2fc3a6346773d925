import { StyleSheet } from 'react-native';
import { Toaster } from 'sonner-native';
import { useAppTheme } from '@/contexts/theme';
import { radii, shadows } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { Icon } from './Icon';

/** Keeps toasts above the tab bar and the action bar of a screen. */
const BOTTOM_OFFSET = 92;

export function ToastHost() {
  const { colors, isDark } = useAppTheme();
  return (
    <Toaster
      position="bottom-center"
      offset={BOTTOM_OFFSET}
      visibleToasts={1}
      duration={3_000}
      theme={isDark ? 'dark' : 'light'}
      icons={{
        success: <Icon name="checkmark-circle" color="successText" />,
        error: <Icon name="alert-circle" color="errorText" />,
      }}
      toastOptions={{
        style: {
          ...styles.toast,
          backgroundColor: isDark ? colors.controlBackground : colors.background,
          borderColor: colors.border,
        },
        toastContentStyle: styles.content,
        textContainerStyle: styles.texts,
        titleStyle: { ...textVariants.label, flex: 1, color: colors.text },
        buttonsStyle: styles.buttons,
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    paddingVertical: 12,
    borderRadius: radii.medium,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  content: { alignItems: 'center', gap: 10 },
  texts: { flexDirection: 'row', alignItems: 'center' },
  buttons: { marginTop: -11, marginBottom: -11, marginRight: -12 },
});
