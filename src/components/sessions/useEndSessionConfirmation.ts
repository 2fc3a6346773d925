import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useEndSessionPrompt } from './EndSessionSheet';

/**
 * Returns a function to call before a change that an active session forbids. It resolves to true
 * if no session is active for `bookId` (any book when omitted), or if the reader agreed and the
 * session has ended. No log sheet follows.
 */
export function useEndSessionConfirmation(): (bookId?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const confirmEnd = useEndSessionPrompt();
  return async (bookId) => {
    const session = await sessions.findActiveSession();
    if (!session || (bookId !== undefined && session.bookId !== bookId)) return true;
    if (!(await confirmEnd(t('sessions.endConfirmation.requiredTitle')))) return false;
    await sessions.endSession({ isLogSkipped: true });
    return true;
  };
}
