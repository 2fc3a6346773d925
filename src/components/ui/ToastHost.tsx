import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useAppTheme } from '@/contexts/theme';
import { GUTTER, radii, shadows } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { Icon } from './Icon';
import { useKeyboardOverlap } from './keyboardHooks';

/** Keeps toasts above the tab bar and the action bar of a screen. */
const BAR_CLEARANCE = 64;
const MIN_BOTTOM_INSET = 28;

export function ToastHost() {
  const { colors, isDark } = useAppTheme();
  const bottomInset = Math.max(MIN_BOTTOM_INSET, useSafeAreaInsets().bottom);
  const keyboardOverlap = useKeyboardOverlap();
  return (
    <Toaster
      position="bottom-center"
      offset={BAR_CLEARANCE + Math.max(bottomInset, keyboardOverlap + GUTTER)}
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast shows.
      fullWindowOverlay={false}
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
