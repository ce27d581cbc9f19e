import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Repository, StorageKey } from './repository';

type KeyValueStore = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

export function createAsyncStorageRepository(storage: KeyValueStore = AsyncStorage): Repository {
  const lastKnown = new Map<StorageKey, string | null>();
  const failedReads = new Map<StorageKey, unknown>();

  const put = (key: StorageKey, text: string | null) =>
    text === null ? storage.removeItem(key) : storage.setItem(key, text);

  return {
    async read(key) {
      try {
        const text = await storage.getItem(key);
        // Once iOS fails to read a value, it reports it as missing until the app restarts.
        if (text === null && failedReads.has(key)) throw failedReads.get(key);
        lastKnown.set(key, text);
        return text;
      } catch (error) {
        failedReads.set(key, error);
        throw error;
      }
    },

    async write(key, text) {
      try {
        await put(key, text);
        lastKnown.set(key, text);
        failedReads.delete(key);
      } catch (error) {
        // iOS keeps a value that it failed to write, and the next write of any key would store it.
        // Putting the old one back clears that, even when this write fails too.
        const previous = lastKnown.get(key);
        if (previous !== undefined) await Promise.allSettled([put(key, previous)]);
        throw error;
      }
    },
  };
}
