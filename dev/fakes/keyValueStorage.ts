import type { KeyValueStorage } from '@/platform/keyValueStorage';
import type { CreateState, StateKey } from './state';

export function createFakeKeyValueStorage(
  createState: CreateState,
  stateKey: StateKey,
): KeyValueStorage {
  const state = createState<Record<string, string | null>>(stateKey, {});
  return {
    getItem: async (key) => state.getState()[key] ?? null,
    setItem: async (key, value) => state.setState({ [key]: value }),
    removeItem: async (key) => state.setState({ [key]: null }),
  };
}
