import type { KeyValueStorage } from '@/services/storage/types';

export interface MemoryStorage extends KeyValueStorage {
  /** While `shouldFail` is true, every write and removal rejects and changes nothing. */
  setWriteFailure: (shouldFail: boolean) => void;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  let shouldFailWrites = false;

  function applyWrite(write: () => void): Promise<void> {
    if (shouldFailWrites) return Promise.reject(new Error('Simulated storage write failure'));
    write();
    return Promise.resolve();
  }

  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...values.keys()]),
    setItem: (key, value) => applyWrite(() => values.set(key, value)),
    removeItem: (key) => applyWrite(() => values.delete(key)),
    multiSet: (entries) =>
      applyWrite(() => entries.forEach(([key, value]) => values.set(key, value))),
    multiRemove: (keys) => applyWrite(() => keys.forEach((key) => values.delete(key))),
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },
  };
}
