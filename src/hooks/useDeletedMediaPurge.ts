import { useServices } from '@/contexts/services';
import { useLifecycleEvent } from './useLifecycleEvent';

/** Removes the files of deleted quotes and voice notes at launch and on each change of app state. */
export function useDeletedMediaPurge(): void {
  const { notes } = useServices();
  // A failed purge stays pending for the next event.
  useLifecycleEvent(() => void notes.purgeDeletedMedia().catch(() => undefined));
}
