import { useTranslation } from 'react-i18next';
import { useCurrentSheet } from '@/contexts/sheets';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';

export interface SaveProgressOptions {
  /** Returns null if the form is invalid. */
  submitPosition(): number | null;
  onSave(position: number): Promise<void>;
}

/** Returns the action that saves a valid position and closes the sheet. */
export function useSaveProgress({ submitPosition, onSave }: SaveProgressOptions) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  return useAction(async () => {
    const position = submitPosition();
    if (position === null) return;
    await onSave(position);
    closeSheet();
    showToast(t('progress.saved'));
  });
}
