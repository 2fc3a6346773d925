import { t } from 'i18next';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { toast } from 'sonner-native';
import { useAppTheme } from '@/contexts/theme';
import { getErrorMessage } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { announceText } from './announcements';

const LONG_DURATION_MS = 8_000;

/** The library relies on `aria-live`, which iOS ignores. */
function announceToast(message: string): void {
  if (Platform.OS === 'ios') announceText(message);
}

export function showToast(message: string): void {
  toast.success(message);
  announceToast(message);
}

export function showErrorToast(error: unknown): void {
  const message = getErrorMessage(error);
  toast.error(message, { duration: LONG_DURATION_MS, important: true });
  announceToast(message);
}

/** The library's own action button has no accessibility role. */
function UndoButton({ onPress }: { onPress(): void }) {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text style={[textVariants.strong, { color: colors.accentText }]}>{t('common.undo')}</Text>
    </Pressable>
  );
}

export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  function handleUndo() {
    toast.dismiss(toastId);
    undo().catch(showErrorToast);
  }
  const toastId = toast.success(message, {
    duration: LONG_DURATION_MS,
    action: <UndoButton onPress={handleUndo} />,
  });
  announceToast(message);
}

const styles = StyleSheet.create({
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 14 },
  pressed: { opacity: 0.75 },
});
