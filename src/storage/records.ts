import { isFavorite, isHike } from './schemas';

export interface Records<T> {
  readable: readonly T[];
  /** Kept as found and written back with the rest: a later version may understand them. */
  unreadable: readonly unknown[];
}

export const NO_RECORDS: Records<never> = { readable: [], unreadable: [] };

export const everyRecord = ({ readable, unreadable }: Records<unknown>) =>
  readable.concat(unreadable);

function sortOut<T>(
  records: readonly unknown[],
  isSound: (record: unknown) => record is T,
  keyOf: (record: T) => string,
): Records<T> {
  const readable = new Map<string, T>();
  const unreadable: unknown[] = [];
  for (const record of records) {
    // With two records under one key, an edit of one would change both.
    if (isSound(record) && !readable.has(keyOf(record))) readable.set(keyOf(record), record);
    else unreadable.push(record);
  }
  // Frozen here so that the store doesn't walk thousands of records to freeze each one.
  return { readable: Object.freeze([...readable.values()]), unreadable };
}

export const hikesFrom = (records: readonly unknown[]) => sortOut(records, isHike, ({ id }) => id);

export const favoritesFrom = (records: readonly unknown[]) =>
  sortOut(records, isFavorite, ({ routeId }) => routeId);
