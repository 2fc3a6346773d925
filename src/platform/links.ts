export const LINK_PREFIX = 'hushleaf://';

export interface Links {
  /** Calls `listener` with each URL opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
