import type { Repository, StorageKey } from '../../src/storage/repository';

/** Holds the collections in memory. A string is stored as it is, anything else as JSON. */
export function createMemoryRepository(
  initial: Partial<Record<StorageKey, unknown>> = {},
): Repository {
  const texts = new Map<string, string | null>(
    Object.entries(initial).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  return {
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
  };
}
