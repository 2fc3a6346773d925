import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import type { Services } from '@/services/createServices';
import { cacheKeys } from './cacheKeys';

/** Reads from the database, and again after each write. `load` must neither write nor return undefined. */
export function useLocalQuery<Data>(
  key: Parameters<typeof cacheKeys.local>,
  load: (services: Services) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
) {
  const services = useServices();
  return useQuery({ queryKey: cacheKeys.local(...key), queryFn: () => load(services), ...options });
}
