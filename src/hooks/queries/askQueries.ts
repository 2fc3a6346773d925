import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { useForegroundEvent } from '../useLifecycleEvent';
import { useToday } from '../useToday';
import { cacheKeys } from './cacheKeys';
import { useLocalQuery } from './useLocalQuery';

const DOWNLOAD_POLL_INTERVAL_MS = 3_000;

export function useCloudUsageQuery() {
  return useLocalQuery(['ask', 'usage', useToday()], ({ ask }) => ask.getCloudUsage());
}

export function useOnDeviceAvailabilityQuery() {
  const { ask } = useServices();
  const query = useQuery({
    queryKey: cacheKeys.external('ask', 'onDeviceAvailability'),
    queryFn: ask.getOnDeviceAvailability,
    refetchInterval: ({ state }) => state.data === 'downloading' && DOWNLOAD_POLL_INTERVAL_MS,
  });
  useForegroundEvent(() => void query.refetch());
  return query;
}
