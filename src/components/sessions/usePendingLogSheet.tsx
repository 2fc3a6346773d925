import { useEffect } from 'react';
import { SessionLogSheet } from '@/components/progress/SessionLogSheet';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import { showErrorToast } from '@/hooks/toasts';

/** Opens the log sheet once for the session that awaits its log. */
export function usePendingLogSheet(sessionId: string | null): void {
  const { sessions } = useServices();
  const openSheet = useOpenSheet();
  useEffect(() => {
    if (sessionId === null) return;
    openSheet(<SessionLogSheet sessionId={sessionId} />, () => {
      sessions.dismissLog(sessionId).catch(showErrorToast);
    });
  }, [openSheet, sessionId, sessions]);
}
