import { useState } from 'react';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import { useAuthorizationQuery } from '@/hooks/queries/sessionQueries';
import { useAction } from '@/hooks/useAction';
import type { SessionPreferences } from '@/services/sessions/sessionService';
import { BlockingExplanationSheet } from './BlockingExplanationSheet';

/** The choices for a new session, starting from `preferences`, and the actions on them. */
export function useSessionSetup(bookId: string, preferences: SessionPreferences) {
  const { sessions } = useServices();
  const openSheet = useOpenSheet();
  const authorizationQuery = useAuthorizationQuery();
  const [plannedMinutes, setPlannedMinutes] = useState(preferences.plannedMinutes);
  const [isBlocking, setIsBlocking] = useState(preferences.isBlocking);

  const showExplanation = () =>
    new Promise<boolean>((resolve) => {
      openSheet(<BlockingExplanationSheet onContinue={() => resolve(true)} />, () =>
        resolve(false),
      );
    });

  async function requestSelection() {
    if (!preferences.hasRequestedAuthorization && !(await showExplanation())) {
      setIsBlocking(false);
      return 'cancelled';
    }
    return sessions.selectApps().finally(authorizationQuery.refetch);
  }

  const selectApps = useAction(requestSelection);
  const startSession = useAction(async () => {
    const needsSelection = isBlocking && preferences.selectedAppCount === 0;
    if (needsSelection && (await requestSelection()) === 'cancelled') return;
    await sessions.startSession({ bookId, plannedMinutes, isBlocking });
  });

  return {
    plannedMinutes,
    setPlannedMinutes,
    isBlocking,
    isDenied: preferences.hasRequestedAuthorization && authorizationQuery.data === 'denied',
    toggleBlocking(isOn: boolean) {
      setIsBlocking(isOn);
      if (isOn && preferences.selectedAppCount === 0) selectApps.run();
    },
    selectApps,
    startSession,
  };
}
