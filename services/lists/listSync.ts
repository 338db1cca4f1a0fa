import type { QueryClient } from '@tanstack/react-query';
import { getDocsFromServer } from 'firebase/firestore';
import { listenToList } from './listenToList';
import type { ListStorage } from './listStorage';
import type { ListDefinition, ListDocument, SyncedList } from './types';
import { upsertDocuments } from '@/domain/overlay';
import { succeedsWithin } from '@/services/async/succeedsWithin';
import type { Unsubscribe } from '@/services/device/types';
import { getErrorCode, RULES_DENIAL_CODE } from '@/services/firebase/getErrorCode';
import { type RetryingListener, startRetryingListener } from '@/services/firebase/retryingListener';
import type { Services } from '@/services/types';

const REFRESH_TIMEOUT_MS = 10_000;

export const UNLOADED_LIST: SyncedList<never> = {
  documents: [],
  syncedAt: null,
  status: 'connecting',
};

export function getListQueryKey(listName: string | undefined): unknown[] {
  return ['lists', listName];
}

/** Keeps lists in the query cache and in storage up to date with Firestore. */
export interface ListSync {
  /** Copies the stored list into the query cache, unless the cache already holds the list. */
  restoreList: (definition: ListDefinition) => Promise<void>;
  /** Subscribers of the same list share one listener. */
  subscribeToList: (definition: ListDefinition) => Unsubscribe;
  getDocuments: <Document extends ListDocument>(definition: ListDefinition<Document>) => Document[];
  /** Adds or replaces documents of a loaded list locally, until the next server snapshot. */
  putDocuments: <Document extends ListDocument>(
    definition: ListDefinition<Document>,
    documents: Document[],
  ) => void;
  /** Restarts failed listeners. Resolves to whether the server answered for every list. */
  refreshLists: () => Promise<boolean>;
  dispose: () => void;
}

interface Subscription {
  definition: ListDefinition;
  listener: RetryingListener;
  subscriberCount: number;
}

export function createListSync(
  queryClient: QueryClient,
  listStorage: ListStorage,
  { clock, crashReporter }: Pick<Services, 'clock' | 'crashReporter'>,
): ListSync {
  const subscriptions = new Map<string, Subscription>();
  let isDisposed = false;

  function getList<Document extends ListDocument>({
    name,
  }: ListDefinition<Document>): SyncedList<Document> {
    return queryClient.getQueryData<SyncedList<Document>>(getListQueryKey(name)) ?? UNLOADED_LIST;
  }

  function updateList(definition: ListDefinition, update: Partial<SyncedList>): void {
    queryClient.setQueryData(getListQueryKey(definition.name), {
      ...getList(definition),
      ...update,
    });
  }

  async function restoreList(definition: ListDefinition): Promise<void> {
    if (getList(definition).syncedAt) return;
    const storedList = await listStorage.readList(definition);
    // A snapshot that arrived during the read is newer.
    if (storedList && !getList(definition).syncedAt) updateList(definition, storedList);
  }

  function startListener(definition: ListDefinition): RetryingListener {
    return startRetryingListener((scheduleRetry) =>
      listenToList(
        definition,
        {
          onDocuments(documents) {
            const list = { documents, syncedAt: clock.getNow().toISOString() };
            updateList(definition, { ...list, status: 'live' });
            void listStorage.writeList(definition, list);
          },
          onUnreachable: () => updateList(definition, { status: 'unreachable' }),
          onError(error) {
            if (getErrorCode(error) !== RULES_DENIAL_CODE) crashReporter.reportError(error);
            updateList(definition, { status: 'failed' });
            scheduleRetry();
          },
        },
        crashReporter,
      ),
    );
  }

  function subscribeToList(definition: ListDefinition): Unsubscribe {
    if (isDisposed) return () => undefined;
    void restoreList(definition);
    const subscription = subscriptions.get(definition.name) ?? {
      definition,
      listener: startListener(definition),
      subscriberCount: 0,
    };
    subscription.subscriberCount += 1;
    subscriptions.set(definition.name, subscription);

    return () => {
      subscription.subscriberCount -= 1;
      if (subscription.subscriberCount > 0) return;
      subscription.listener.unsubscribe();
      subscriptions.delete(definition.name);
      updateList(definition, { status: 'connecting' });
    };
  }

  return {
    restoreList,
    subscribeToList,
    getDocuments: (definition) => getList(definition).documents,
    putDocuments(definition, newDocuments) {
      const { documents: currentDocuments, syncedAt } = getList(definition);
      const isUnchanged = newDocuments.every((document) => currentDocuments.includes(document));
      if (!syncedAt || isDisposed || isUnchanged) return;
      const documents = upsertDocuments(currentDocuments, newDocuments);
      updateList(definition, { documents });
      void listStorage.writeList(definition, { documents, syncedAt });
    },
    refreshLists() {
      // The results reach the cache through the listeners, which share these queries.
      const requests = [...subscriptions.values()].map(({ definition, listener }) => {
        listener.retryNow();
        return getDocsFromServer(definition.query);
      });
      return succeedsWithin(Promise.all(requests), REFRESH_TIMEOUT_MS);
    },
    dispose() {
      isDisposed = true;
      for (const { listener } of subscriptions.values()) listener.unsubscribe();
      subscriptions.clear();
    },
  };
}
