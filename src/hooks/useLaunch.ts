import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppError } from '@/domain/appError';
import type { Services } from '@/services/createServices';
import type { DeviceDependencies } from '@/services/dependencies';
import { launchServices } from '@/services/launchServices';
import { usePreferences } from '@/stores/preferences';
import { fontAssets } from '@/theme/fontAssets';
import { createQueryClient } from './queries/createQueryClient';

interface LaunchedApp {
  services: Services;
  queryClient: QueryClient;
}

type Launch =
  | { status: 'pending' }
  | ({ status: 'ready' } & LaunchedApp)
  | { status: 'failed'; error: unknown };

async function launchApp(device: DeviceDependencies): Promise<Launch> {
  const [result] = await Promise.allSettled([
    launchServices(device),
    loadAsync(fontAssets),
    usePreferences.persist.rehydrate(),
  ]);
  return result.status === 'fulfilled'
    ? { status: 'ready', services: result.value, queryClient: createQueryClient(result.value) }
    : { status: 'failed', error: result.reason };
}

/** Loads the database, fonts and preferences. */
export function useLaunch(device: DeviceDependencies) {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });
  useEffect(() => void launchApp(device).then(setLaunch), [device]);
  return {
    launch,
    /** @throws AppError `databaseStillUnavailable` */
    async retryLaunch(): Promise<void> {
      const nextLaunch = await launchApp(device);
      setLaunch(nextLaunch);
      if (nextLaunch.status === 'failed') throw new AppError('databaseStillUnavailable');
    },
    completeLaunch: ({ services, queryClient }: LaunchedApp) =>
      setLaunch({ status: 'ready', services, queryClient }),
  };
}
