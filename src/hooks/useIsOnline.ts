import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services';
import type { NetworkState } from '@/platform/network';

export function useIsOnline(): boolean {
  const { network } = useServices().device;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    const applyState = (state: NetworkState) => setIsOnline(state.isConnected);
    void network.getState().then(applyState);
    return network.subscribe(applyState);
  }, [network]);
  return isOnline;
}
