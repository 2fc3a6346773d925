import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network, NetworkState } from '../network';

function toNetworkState(state: NetInfoState): NetworkState {
  return { isConnected: state.isConnected !== false, isWifi: state.type === 'wifi' };
}

export function createNetwork(): Network {
  // The default reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkState(state))),
  };
}
