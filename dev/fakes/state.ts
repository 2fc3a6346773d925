import { createStore, type StoreApi } from 'zustand/vanilla';

/** A `phone:` key is erased with the phone; an `account:` key follows the reader to a new phone. */
export type StateKey = `${'phone' | 'account'}:${string}`;

/** Creates the JSON-serialisable state of a fake. In the browser it outlives the app's process. */
export type CreateState = <State extends object>(
  key: StateKey,
  initialState: State,
) => StoreApi<State>;

export const createMemoryState: CreateState = (_key, initialState) =>
  createStore(() => initialState);
