import type { OutboxOptions } from './types';
import { type OutboxItem, outboxItemSchema } from '@/domain/outboxItems';
import { readStoredValue } from '@/services/storage/readStoredValue';
import { getWorkerKeyPrefix, listKeys } from '@/services/storage/storageKeys';

// Zero padding makes the lexicographic order of the keys equal to the sequence order.
const SEQUENCE_DIGIT_COUNT = 12;

type StorageServices = Pick<OutboxOptions['services'], 'storage' | 'crashReporter'>;

export interface ItemStorage {
  /** The readable items at the time of opening, in sequence order. */
  initialItems: OutboxItem[];
  unreadableCount: number;
  appendItems: (items: OutboxItem[]) => Promise<void>;
  updateItem: (item: OutboxItem) => Promise<void>;
  /** Rejects, keeping the item, on failure. */
  deleteItem: (itemId: string) => Promise<void>;
  /** Never rejects: a failed deletion is reported and repeated with the next call. */
  deleteObsoleteItems: (items: OutboxItem[]) => Promise<void>;
}

function getNextSequence(keys: string[], prefix: string): number {
  let nextSequence = 0;
  for (const key of keys) {
    const sequence = Number.parseInt(key.slice(prefix.length), 10);
    if (sequence >= nextSequence) nextSequence = sequence + 1;
  }
  return nextSequence;
}

async function readItem(key: string, services: StorageServices): Promise<OutboxItem | null> {
  try {
    return await readStoredValue(services.storage, key, outboxItemSchema);
  } catch (error) {
    services.crashReporter.reportError(error, { operation: 'readOutboxItem' });
    return null;
  }
}

/**
 * Stores each item under `<prefix><sequence>_<itemId>`. The sequence number orders the items,
 * because the phone's clock can move backward. The item ID ensures that no key is ever reused.
 */
export async function openItemStorage(
  workerId: string,
  services: StorageServices,
): Promise<ItemStorage> {
  const { storage, crashReporter } = services;
  const prefix = getWorkerKeyPrefix(workerId, 'outbox');
  const storedKeys = (await listKeys(storage, prefix)).sort();
  const keysByItemId = new Map<string, string>();
  const obsoleteKeys = new Set<string>();
  let nextSequence = getNextSequence(storedKeys, prefix);

  async function loadItem(key: string): Promise<OutboxItem | null> {
    const item = await readItem(key, services);
    if (item) keysByItemId.set(item.id, key);
    return item;
  }

  function allocateKey(itemId: string): string {
    const key = `${prefix}${String(nextSequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}_${itemId}`;
    nextSequence += 1;
    keysByItemId.set(itemId, key);
    return key;
  }

  function getKey(itemId: string): string {
    const key = keysByItemId.get(itemId);
    if (key === undefined) throw new Error(`No storage key exists for itemId "${itemId}"`);
    return key;
  }

  async function appendItems(items: OutboxItem[]): Promise<void> {
    try {
      await storage.multiSet(items.map((item) => [allocateKey(item.id), JSON.stringify(item)]));
    } catch (error) {
      // multiSet is not atomic on iOS, and the next launch would send a partially written batch.
      await deleteObsoleteItems(items);
      throw error;
    }
  }

  async function deleteItem(itemId: string): Promise<void> {
    await storage.removeItem(getKey(itemId));
    keysByItemId.delete(itemId);
  }

  async function deleteObsoleteItems(items: OutboxItem[]): Promise<void> {
    for (const item of items) {
      obsoleteKeys.add(getKey(item.id));
      keysByItemId.delete(item.id);
    }
    const keys = [...obsoleteKeys];
    try {
      await storage.multiRemove(keys);
      for (const key of keys) obsoleteKeys.delete(key);
    } catch (error) {
      crashReporter.reportError(error, { operation: 'deleteOutboxItems' });
    }
  }

  const loadedItems = await Promise.all(storedKeys.map(loadItem));
  const initialItems = loadedItems.filter((item) => item !== null);

  return {
    initialItems,
    unreadableCount: storedKeys.length - initialItems.length,
    appendItems,
    updateItem: (item) => storage.setItem(getKey(item.id), JSON.stringify(item)),
    deleteItem,
    deleteObsoleteItems,
  };
}
