import { useEffect } from 'react';
import { useServices } from '@/contexts/services';
import { useAutomaticBackup } from '@/hooks/useAutomaticBackup';
import { useCoverLookups } from '@/hooks/useCoverLookups';
import { useDeletedMediaPurge } from '@/hooks/useDeletedMediaPurge';
import { useSubscriptionSync } from '@/hooks/useSubscriptionSync';
import { useRestoreOffer } from '../backup/useRestoreOffer';

/** Runs the work that belongs to no screen. */
export function BackgroundTasks() {
  const { analytics } = useServices();
  useAutomaticBackup(useRestoreOffer());
  useCoverLookups();
  useDeletedMediaPurge();
  useSubscriptionSync();
  useEffect(() => analytics.trackEvent({ name: 'appOpened' }), [analytics]);
  return null;
}
