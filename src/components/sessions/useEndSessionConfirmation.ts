import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/components/ui/ConfirmationSheet';
import { useServices } from '@/contexts/services';
import type { Session } from '@/domain/sessions/session';

/** Returns a function that asks whether to end `session` early. It does not end it. */
export function useEndSessionPrompt() {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  return (session: Session, title: string = t('sessions.endConfirmation.title')) =>
    confirm({
      title,
      message: t(`sessions.endConfirmation.${session.blocking ? 'blocking' : 'plain'}Message`),
      confirmLabel: t('sessions.endConfirmation.confirm'),
      cancelLabel: t('sessions.endConfirmation.cancel'),
      isDestructive: true,
    });
}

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
    if (!(await confirmEnd(session, t('sessions.endConfirmation.requiredTitle')))) return false;
    await sessions.endSession({ isLogSkipped: true });
    return true;
  };
}
