import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';

/** Lets the screens' own queries run first, and merges a burst of writes into one refresh. */
const DEBOUNCE_MS = 300;

/** Keeps the widget's book, position and streak current. */
export function useStatusRefresh(): void {
  const { sessions, subscribeToChanges } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribeToChanges((scope) => {
      if (scope !== undefined) return;
      clearTimeout(timer);
      timer = setTimeout(sessions.refreshStatus, DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [sessions, subscribeToChanges]);

  useLifecycleEvent((state) => {
    if (state === 'background') void sessions.refreshStatus();
  });
}
