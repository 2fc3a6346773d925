import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/services';
import { type LocalDate, toLocalDate } from '@/domain/localDate';

const POLL_INTERVAL_MS = 1_000;

function subscribeToInterval(listener: () => void) {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the local date, and renders again when midnight, travel or a clock change moves it. */
export function useToday(): LocalDate {
  const { clock } = useServices().device;
  return useSyncExternalStore(subscribeToInterval, () => toLocalDate(clock.now()));
}
