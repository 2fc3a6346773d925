import { useSyncExternalStore } from 'react';
import { device } from './device';

export function subscribeToTime(listener: () => void) {
  const timer = setInterval(listener, 250);
  const unsubscribe = device.clock.state.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the simulated wall-clock time in epoch milliseconds, rounded down to a second. */
export function useDeviceTime(): number {
  return useSyncExternalStore(subscribeToTime, () => Math.floor(device.clock.now() / 1000) * 1000);
}
