import { everyRecord } from './records';
import type { Repository, StorageKey } from './repository';
import type { SavedData } from './savedData';

/** Android writes a value over 2 MiB without complaint, and can then never read it again. */
export const SIZE_LIMIT_BYTES = 1_900_000;

export class StorageFullError extends Error {}

const textOf = (data: SavedData, key: StorageKey) =>
  JSON.stringify(key === 'settings' ? data.settings : everyRecord(data[key]));

const bytesOf = (text: string) => new TextEncoder().encode(text).length;

/** Writes one collection. A write that doesn't grow it is always allowed. */
export async function save(
  repository: Repository,
  key: StorageKey,
  before: SavedData,
  after: SavedData,
) {
  const text = textOf(after, key);
  const bytes = bytesOf(text);
  if (bytes > SIZE_LIMIT_BYTES && bytes > bytesOf(textOf(before, key)))
    throw new StorageFullError();
  await repository.write(key, text);
}
