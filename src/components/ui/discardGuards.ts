import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentSheet } from '@/contexts/sheets';
import { useConfirmation } from './ConfirmationSheet';

function useDiscardConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left while `hasUnsavedInput`. After saving, call the returned function
 * to leave without the question.
 */
export function useScreenDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => void (isSavedRef.current = true);
}

/** Returns the `onRequestClose` of a `Sheet` that asks before closing while `hasUnsavedInput`. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): (() => void) | undefined {
  const { closeSheet } = useCurrentSheet();
  const confirmDiscard = useDiscardConfirmation();
  if (!hasUnsavedInput) return undefined;
  return async () => (await confirmDiscard()) && closeSheet();
}
