import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { useLifecycleEvent } from './useLifecycleEvent';

/**
 * Removes the temporary files of earlier launches on mount, and the files of deleted quotes and
 * voice notes on mount and on each change of app state.
 */
export function useDeletedMediaPurge(): void {
  const { media, notes } = useServices();
  useEffect(() => void media.deleteAllTemporaryFiles(), [media]);
  // A failed purge stays pending for the next event.
  useLifecycleEvent(() => void notes.purgeDeletedMedia().catch(() => undefined));
}
