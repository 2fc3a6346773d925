import { createSerialQueue } from '@/domain/serialQueue';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

/** Returns a function that reads the ID under `key`. If there is none, it stores `createId()`. */
export function createStoredIdGetter(
  storage: KeyValueStorage,
  key: string,
  createId: () => string,
): () => Promise<string> {
  // The queue keeps concurrent first calls from creating two IDs.
  const enqueue = createSerialQueue();
  return () =>
    enqueue(async () => {
      const storedId = await storage.getItem(key);
      if (storedId) return storedId;
      const newId = createId();
      await storage.setItem(key, newId);
      return newId;
    });
}
