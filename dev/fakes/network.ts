import type { Network } from '@/platform/network';
import type { CreateState } from './state';

export const NETWORK_MODES = {
  wifi: 'Wi-Fi',
  cellular: 'Mobile data',
  offline: 'Offline',
  timeout: 'Server times out',
  serverDown: 'Server down',
  rateLimited: 'Server answers 429',
};
export type NetworkMode = keyof typeof NETWORK_MODES;

export function createFakeNetwork(createState: CreateState) {
  const state = createState<{ mode: NetworkMode; isHostConnected: boolean }>('phone:network', {
    mode: 'wifi',
    isHostConnected: true,
  });
  function getNetworkState() {
    const { mode, isHostConnected } = state.getState();
    const isConnected = isHostConnected && mode !== 'offline';
    return { isConnected, isWifi: isConnected && mode !== 'cellular' };
  }
  const network: Network = {
    getState: async () => getNetworkState(),
    subscribe: (listener) => state.subscribe(() => listener(getNetworkState())),
  };
  return { ...network, state };
}
