import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/services';
import { useDismissSheets } from '@/contexts/sheets';
import { useCurrentSessionQuery } from '@/hooks/queries/sessionQueries';
import { getLinkAction } from './linking';

/** Follows the links that arrive while the app runs. */
export function LinkHandler() {
  const container = use(NavigationContainerRefContext);
  const { links } = useServices().device;
  const dismissSheets = useDismissSheets();
  const isLogPending = useCurrentSessionQuery().data?.session.isLogPending;

  const followLink = useEffectEvent((url: string) => {
    const rootState = container?.getRootState();
    const action = rootState && getLinkAction(url, rootState);
    // The log sheet belongs to no screen, so it stays open above the linked one.
    if (action && (isLogPending || dismissSheets())) container?.dispatch(action);
  });
  useEffect(() => links.subscribe((url) => followLink(url)), [links]);
  return null;
}
