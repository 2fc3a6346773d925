import { QueryClient } from '@tanstack/react-query';
import type { Services } from '@/services/createServices';
import { showErrorToast } from '../toasts';
import { cacheKeys } from './cacheKeys';

/** Creates a client whose local queries refresh after every database write. */
export function createQueryClient(services: Pick<Services, 'subscribeToChanges'>): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', onError: showErrorToast },
    },
  });
  queryClient.setQueryDefaults(cacheKeys.allLocal, { staleTime: Infinity });

  services.subscribeToChanges((scope) => {
    const queryKey = scope ? cacheKeys.local(scope) : cacheKeys.allLocal;
    // Removing unobserved results keeps a form from starting with values older than the write.
    queryClient.removeQueries({
      queryKey,
      predicate: (query) => query.getObserversCount() === 0 && query.state.status !== 'pending',
    });
    // invalidateQueries alone would reuse a first fetch that started before the write.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  });
  return queryClient;
}
