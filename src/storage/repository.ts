export type StorageKey = 'hikes' | 'favorites' | 'settings';

/** Each collection is one JSON text under its own key. */
export interface Repository {
  /** Null means that nothing is stored. A value that can't be read rejects instead. */
  read(key: StorageKey): Promise<string | null>;
  /** Null removes the key. A rejection leaves the stored value as it was. */
  write(key: StorageKey, text: string | null): Promise<void>;
}
