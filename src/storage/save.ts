import { everyRecord } from './records';
import type { Repository, StorageKey } from './repository';
import type { SavedData } from './savedData';

/** Android writes a value over 2 MiB without complaint, and can then never read it again. */
export const SIZE_LIMIT_BYTES = 1_900_000;

export class StorageFullError extends Error {}

const MAX_BYTES_PER_CODE_UNIT = 3;

const serializeValue = (data: SavedData, key: StorageKey) =>
  JSON.stringify(key === 'settings' ? data.settings : everyRecord(data[key]));

const countBytes = (text: string) => new TextEncoder().encode(text).length;

// The length check avoids encoding text that cannot reach the limit.
const exceedsSizeLimit = (text: string) =>
  text.length * MAX_BYTES_PER_CODE_UNIT > SIZE_LIMIT_BYTES && countBytes(text) > SIZE_LIMIT_BYTES;

/** Writes `after[key]`. Throws `StorageFullError` if it is over the limit and larger than `before[key]`. */
export async function saveValue(
  repository: Repository,
  key: StorageKey,
  before: SavedData,
  after: SavedData,
) {
  const text = serializeValue(after, key);
  if (exceedsSizeLimit(text) && countBytes(text) > countBytes(serializeValue(before, key))) {
    throw new StorageFullError(`The value of "${key}" exceeds ${SIZE_LIMIT_BYTES} bytes.`);
  }
  await repository.write(key, text);
}
