import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { showToast, showUndoToast } from '@/hooks/toasts';
import type { UndoToken } from '@/services/reads/readService';

export function useUndo() {
  const { t } = useTranslation();
  const { reads } = useServices();

  async function undoAction(token: UndoToken): Promise<void> {
    await reads.undoAction(token);
    showToast(t('reads.undone'));
  }

  /** Reports the completed action in a toast with an Undo button. */
  function offerUndo(token: UndoToken): void {
    showUndoToast(t(`reads.completedActions.${token.action}`), () => undoAction(token));
  }

  return { undoAction, offerUndo };
}
