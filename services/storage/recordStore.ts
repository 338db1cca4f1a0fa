import type * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readStoredValue } from './readStoredValue';
import { listKeys } from './storageKeys';
import { createSerialRunner } from '@/services/async/serialRunner';
import type { Services } from '@/services/types';

type Records<Value> = Partial<Record<string, Value>>;

/** Values by ID, one storage key each. `store` changes only after a write has succeeded. */
export interface RecordStore<Value> {
  store: StoreApi<Records<Value>>;
  updateRecord: (id: string, update: (current: Value | undefined) => Value) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
}

export async function openRecordStore<Value>(
  keyPrefix: string,
  schema: v.GenericSchema<unknown, Value>,
  { storage, crashReporter }: Pick<Services, 'storage' | 'crashReporter'>,
): Promise<RecordStore<Value>> {
  const store = createStore<Records<Value>>(() => ({}));
  const runSerially = createSerialRunner();

  async function loadRecord(key: string): Promise<void> {
    try {
      const value = await readStoredValue(storage, key, schema);
      if (value !== null) store.setState({ [key.slice(keyPrefix.length)]: value });
    } catch (error) {
      crashReporter.reportError(error, { operation: 'loadRecord' });
    }
  }

  await Promise.all((await listKeys(storage, keyPrefix)).map(loadRecord));

  return {
    store,
    updateRecord: (id, update) =>
      runSerially(async () => {
        const value = update(store.getState()[id]);
        await storage.setItem(keyPrefix + id, JSON.stringify(value));
        store.setState({ [id]: value });
      }),
    removeRecord: (id) =>
      runSerially(async () => {
        const { [id]: removedValue, ...otherRecords } = store.getState();
        if (removedValue === undefined) return;
        await storage.removeItem(keyPrefix + id);
        store.setState(otherRecords, true);
      }),
  };
}
