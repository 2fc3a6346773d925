import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';
import { useAppTheme } from '@/contexts/theme';
import { GUTTER, radii, shadows } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { Icon } from './Icon';
import { useKeyboardOverlap } from './keyboardHooks';

/** Keeps toasts above the tab bar and the action bar of a screen. */
const BAR_CLEARANCE = 72;
const MIN_BOTTOM_INSET = 20;

const useToastArea = create(() => ({ height: Infinity }));

/** Wraps the screens, so that toasts rise with them when a bar below makes them shorter. */
export function ToastArea({ children }: { children: ReactNode }) {
  useEffect(() => () => useToastArea.setState(useToastArea.getInitialState()), []);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => useToastArea.setState({ height: nativeEvent.layout.height })}
    >
      {children}
    </View>
  );
}

function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const barHeight = useSafeAreaFrame().height - useToastArea((area) => area.height);
  const coveredHeight = Math.max(barHeight, useKeyboardOverlap());
  return BAR_CLEARANCE + Math.max(MIN_BOTTOM_INSET, insets.bottom, coveredHeight + GUTTER);
}

export function ToastHost() {
  const { colors, isDark } = useAppTheme();
  const bottomOffset = useBottomOffset();
  return (
    <Toaster
      position="bottom-center"
      offset={bottomOffset}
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
  area: { flex: 1 },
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
