export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface Network {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): () => void;
}
