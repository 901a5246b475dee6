import type { KeyValueStorage } from '@/services/types';

export interface MemoryStorage extends KeyValueStorage {
  rows: Map<string, string>;
  /** Lets `writeCount` more writes and removals succeed, and rejects the rest. `Infinity` ends the failure. */
  failWritesAfter(writeCount: number): void;
}

export function createMemoryStorage(initialRows: Iterable<[string, string]> = []): MemoryStorage {
  const rows = new Map(initialRows);
  let remainingWriteCount = Infinity;

  function countWrite(): void {
    if (remainingWriteCount <= 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
  }

  return {
    rows,
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    async setItem(key, value) {
      countWrite();
      rows.set(key, value);
    },
    async removeItem(key) {
      countWrite();
      rows.delete(key);
    },
    async multiRemove(keys) {
      countWrite();
      for (const key of keys) rows.delete(key);
    },
  };
}
