/**
 * AsyncStorage as its iOS source behaves when the disk fails: a failed write stays in memory and
 * lands with the next good one, and a value that failed to read is then reported as missing.
 * `trouble(operation, key)` may wait, and says whether the call fails.
 */
export function createIosStorage(disk, trouble = async () => false) {
  const memory = new Map(disk);
  const flush = async (key) => {
    if (await trouble('write', key)) throw new Error('Failed to write manifest file.');
    disk.clear();
    memory.forEach((value, name) => disk.set(name, value));
  };

  return {
    async getItem(key) {
      if (memory.has(key) && (await trouble('read', key))) {
        memory.delete(key);
        throw new Error('Failed to read storage file.');
      }
      return memory.get(key) ?? null;
    },
    async setItem(key, value) {
      memory.set(key, value);
      await flush(key);
    },
    async removeItem(key) {
      memory.delete(key);
      await flush(key);
    },
  };
}
