import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import { HOUR_MS } from '@/domain/localDate';
import { RATE_LIMIT_WINDOW_MS } from '@/services/import/lookupWorker';
import { usePendingLookupCount } from './queries/importQueries';
import { useIsOnline } from './useIsOnline';
import { useLifecycleEvent } from './useLifecycleEvent';

const FIRST_RETRY_DELAY_MS = RATE_LIMIT_WINDOW_MS + 15_000;

/**
 * Runs the look-up worker while books are pending: when their number changes, on reconnection, on
 * returning to the foreground, and otherwise with exponential backoff.
 */
export function useCoverLookups(): void {
  const { imports } = useServices();
  const pendingCount = usePendingLookupCount();
  const isOnline = useIsOnline();
  const [isInForeground, setIsInForeground] = useState(true);
  useLifecycleEvent((state) => setIsInForeground(state === 'foreground'));

  useEffect(() => {
    if (pendingCount === 0 || !isOnline || !isInForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    function startRun(retryDelayMs: number) {
      void imports.runLookups();
      timer = setTimeout(() => startRun(Math.min(2 * retryDelayMs, HOUR_MS)), retryDelayMs);
    }
    startRun(FIRST_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [imports, isInForeground, isOnline, pendingCount]);
}
