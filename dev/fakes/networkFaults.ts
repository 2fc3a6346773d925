import { AppError } from '@/domain/appError';
import { type ApiClient, REQUEST_TIMEOUT_MS } from '@/services/api/apiClient';
import type { NetworkMode } from './network';

async function throwNetworkFault(mode: NetworkMode): Promise<void> {
  if (mode === 'offline' || mode === 'serverDown') throw new AppError('offline');
  if (mode === 'rateLimited') throw new AppError('rateLimited');
  if (mode === 'timeout') {
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    throw new AppError('timeout');
  }
}

/** Returns a client whose requests fail as the current network mode says, or else go to `client`. */
export function addNetworkFaults(
  { resolveCoverUrl, ...requests }: ApiClient,
  getMode: () => NetworkMode,
): ApiClient {
  const entries = Object.entries(requests).map(([name, sendRequest]) => [
    name,
    async (...args: unknown[]) => {
      await throwNetworkFault(getMode());
      return Reflect.apply(sendRequest, undefined, args);
    },
  ]);
  return { ...(Object.fromEntries(entries) as typeof requests), resolveCoverUrl };
}
