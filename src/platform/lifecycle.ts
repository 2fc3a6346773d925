export type LifecycleState = 'foreground' | 'background';

export interface Lifecycle {
  /** Calls `listener` on each change after launch. Returns the unsubscribe function. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
