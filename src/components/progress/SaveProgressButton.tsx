import { useTranslation } from 'react-i18next';
import { useCurrentSheet } from '@/contexts/sheets';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { PushButton } from '../ui/PushButton';

interface SaveProgressButtonProps {
  /** Returns null if the form is invalid. */
  submitPosition(): number | null;
  onSave(position: number): Promise<void>;
}

/** Saves a valid position and closes the sheet. */
export function SaveProgressButton({ submitPosition, onSave }: SaveProgressButtonProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const save = useAction(async () => {
    const position = submitPosition();
    if (position === null) return;
    await onSave(position);
    closeSheet();
    showToast(t('progress.saved'));
  });
  return <PushButton label={t('progress.save')} onPress={save.run} />;
}
