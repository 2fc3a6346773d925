import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/services';
import type { LifecycleState } from '@/platform/lifecycle';

/** Calls `listener` with 'foreground' on mount, and then on every change of the app's state. */
export function useLifecycleEvent(listener: (state: LifecycleState) => void): void {
  const { lifecycle } = useServices().device;
  const notify = useEffectEvent(listener);
  useEffect(() => {
    notify('foreground');
    return lifecycle.subscribe((state) => notify(state));
  }, [lifecycle]);
}

/** Calls `listener` on mount and on each return to the foreground. */
export function useForegroundEvent(listener: () => void): void {
  useLifecycleEvent((state) => {
    if (state === 'foreground') listener();
  });
}
