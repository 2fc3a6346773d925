import { del, delMany, entries, keys, set } from 'idb-keyval';
import { createStore } from 'zustand/vanilla';
import type { PersistFile } from '../fakes/files';
import type { CreateState } from '../fakes/state';

const PENDING_ERASE_KEY = 'pendingErase';
type EraseScope = 'phone' | 'everything';

// An erase runs at the next page load, because the SQLite worker locks its files until then.
const eraseScope = sessionStorage.getItem(PENDING_ERASE_KEY) as EraseScope | null;
const isErased = (key: string) => eraseScope === 'everything' || !key.startsWith('account:');
for (const key of eraseScope ? Object.keys(localStorage) : []) {
  if (isErased(key)) localStorage.removeItem(key);
}

/** Restarts as a fresh install. With scope 'phone', the store account and the cloud are kept. */
export function eraseStorage(scope: EraseScope): void {
  sessionStorage.setItem(PENDING_ERASE_KEY, scope);
  location.assign('/');
}

export const createPersistentState: CreateState = (key, initialState) => {
  const store = createStore(() => ({
    ...initialState,
    ...(JSON.parse(localStorage.getItem(key) ?? '{}') as object),
  }));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
};

export const persistFile: PersistFile = (path, blob) => (blob ? set(path, blob) : del(path));

/** Completes a pending erase, and returns the stored files as [path, content] pairs. */
export async function loadStoredFiles(): Promise<[string, Blob][]> {
  if (eraseScope) {
    const root = await navigator.storage.getDirectory();
    for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    const paths = await keys<string>();
    await delMany(paths.filter(isErased));
    sessionStorage.removeItem(PENDING_ERASE_KEY);
  }
  return entries<string, Blob>();
}
