import * as v from 'valibot';
import type { ListDefinition, ListDocument } from './types';
import { getDateInZone } from '@/domain/calendarDates';
import { instantSchema } from '@/domain/primitives';
import { readStoredValue } from '@/services/storage/readStoredValue';
import { getWorkerKeyPrefix, listKeys } from '@/services/storage/storageKeys';
import type { Services } from '@/services/types';

/** Sorts after every date. */
const NO_EXPIRY = 'never';
/** Android cannot read a longer row, and the outbox shares its 6 MB database with the lists. */
const MAX_LIST_JSON_LENGTH = 2_000_000;

export type StoredListDefinition = Omit<ListDefinition, 'query'>;

interface StoredList {
  documents: ListDocument[];
  syncedAt: string;
}

/** Lists are copies of server data, so a failed operation is reported and otherwise ignored. */
export interface ListStorage {
  readList: (definition: StoredListDefinition) => Promise<StoredList | null>;
  writeList: (definition: StoredListDefinition, list: StoredList) => Promise<void>;
  removeExpiredLists: () => Promise<void>;
  removeAllLists: () => Promise<void>;
}

/** Stores each list under `<prefix><expiresOn>/<name>`. */
export function createListStorage(
  workerId: string,
  { storage, clock, crashReporter }: Pick<Services, 'storage' | 'clock' | 'crashReporter'>,
): ListStorage {
  const prefix = getWorkerKeyPrefix(workerId, 'lists');

  function getKey({ expiresOn, name }: StoredListDefinition): string {
    return `${prefix}${expiresOn ?? NO_EXPIRY}/${name}`;
  }

  function isExpired(key: string): boolean {
    return key < prefix + getDateInZone(clock.getNow().toISOString(), 'utc');
  }

  async function removeLists(shouldRemove: (key: string) => boolean): Promise<void> {
    try {
      const keys = (await listKeys(storage, prefix)).filter(shouldRemove);
      if (keys.length > 0) await storage.multiRemove(keys);
    } catch (error) {
      crashReporter.reportError(error, { operation: 'removeLists' });
    }
  }

  return {
    async readList(definition) {
      const schema = v.object({ documents: v.array(definition.schema), syncedAt: instantSchema });
      try {
        return await readStoredValue(storage, getKey(definition), schema);
      } catch (error) {
        crashReporter.reportError(error, { operation: 'readList' });
        return null;
      }
    },
    async writeList(definition, list) {
      const key = getKey(definition);
      if (isExpired(key)) return;
      try {
        const json = JSON.stringify(list);
        if (json.length > MAX_LIST_JSON_LENGTH) {
          throw new Error(`List JSON length ${json.length} exceeds ${MAX_LIST_JSON_LENGTH}`);
        }
        await storage.setItem(key, json);
      } catch (error) {
        crashReporter.reportError(error, { operation: 'writeList' });
      }
    },
    removeExpiredLists: () => removeLists(isExpired),
    removeAllLists: () => removeLists(() => true),
  };
}
