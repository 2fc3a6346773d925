import { t } from 'i18next';
import { toast } from 'sonner-native';
import { getErrorMessage } from '@/i18n/format';

const LONG_DURATION_MS = 8_000;

export function showToast(message: string): void {
  toast.success(message);
}

export function showErrorToast(error: unknown): void {
  toast.error(getErrorMessage(error), { duration: LONG_DURATION_MS, important: true });
}

export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  const toastId = toast.success(message, {
    duration: LONG_DURATION_MS,
    action: {
      label: t('common.undo'),
      onClick() {
        toast.dismiss(toastId);
        undo().catch(showErrorToast);
      },
    },
  });
}
