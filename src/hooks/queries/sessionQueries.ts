import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { SESSION_SCOPE } from '@/services/sessions/appSelection';
import { useForegroundEvent } from '../useLifecycleEvent';
import { cacheKeys } from './cacheKeys';
import { useLocalQuery } from './useLocalQuery';

/** The active session, else the one that awaits its log, else null. */
export function useCurrentSessionQuery() {
  return useLocalQuery([SESSION_SCOPE, 'current'], ({ sessions }) => sessions.getCurrentSession());
}

export function useSessionPreferencesQuery() {
  return useLocalQuery([SESSION_SCOPE, 'preferences'], ({ sessions }) => sessions.getPreferences());
}

/** The screen-time authorization, read again on each return from the system settings. */
export function useAuthorizationQuery() {
  const { sessions } = useServices();
  const query = useQuery({
    queryKey: cacheKeys.external(SESSION_SCOPE, 'authorization'),
    queryFn: () => sessions.getAuthorization(),
    gcTime: 0,
  });
  useForegroundEvent(() => void query.refetch());
  return query;
}
