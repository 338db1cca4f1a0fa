import type { QueryClient } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import * as v from 'valibot';
import type { Account } from './accountStorage';
import { removeSubmittedDrafts } from './removeSubmittedDrafts';
import { restoreDraft } from './restoreDraft';
import { type Draft, draftSchema } from '@/domain/drafts';
import { getLiveWindow, type JobWindow } from '@/domain/jobWindows';
import { type CalendarSync, openCalendarSync } from '@/services/calendar/calendarSync';
import { createQueryClient } from '@/services/lists/createQueryClient';
import {
  type BookingLists,
  defineLiveLists,
  type ListScope,
} from '@/services/lists/listDefinitions';
import { createListStorage } from '@/services/lists/listStorage';
import { createListSync, type ListSync } from '@/services/lists/listSync';
import { retainSentItem } from '@/services/lists/retainSentItem';
import { createItemSender } from '@/services/outbox/itemSender';
import { openOutbox } from '@/services/outbox/openOutbox';
import type { Outbox } from '@/services/outbox/types';
import { createPushRegistrar, type PushRegistrar } from '@/services/push/pushRegistrar';
import { openRecordStore, type RecordStore } from '@/services/storage/recordStore';
import { getWorkerKeyPrefix } from '@/services/storage/storageKeys';
import type { Services } from '@/services/types';

/** The caches, stores and queue of one signed-in worker. */
export interface Session {
  scope: ListScope;
  liveWindow: JobWindow;
  liveLists: BookingLists;
  queryClient: QueryClient;
  lists: ListSync;
  outbox: Outbox;
  drafts: RecordStore<Draft>;
  preferences: RecordStore<boolean>;
  calendarSync: CalendarSync;
  pushRegistrar: PushRegistrar;
  /** Stops all listening and sending, and keeps all stored data. */
  dispose: () => void;
  /** The clean-up of a sign-out. Unsent items and drafts are kept for the next sign-in. */
  clearLocalData: () => Promise<void>;
}

/** Reads only local storage, so it never waits for the network. */
export async function openSession(
  account: Account,
  onAccountDisabled: () => void,
  services: Services,
): Promise<Session> {
  const { firebase, connectivity, appLifecycle, reminderScheduler, crashReporter } = services;
  const { firestore } = firebase;
  const workerId = account.worker.id;
  const scope = { firestore, companyId: account.company.id, workerId };
  const liveWindow = getLiveWindow(services.clock.getNow());
  const liveLists = defineLiveLists(scope, liveWindow);
  const queryClient = createQueryClient();
  const listStorage = createListStorage(workerId, services);
  const lists = createListSync(queryClient, listStorage, services);

  const { jobs, assignments, statusEvents, timeEntries } = liveLists;
  const [drafts, preferences, calendarSync] = await Promise.all([
    openRecordStore(getWorkerKeyPrefix(workerId, 'drafts'), draftSchema, services),
    openRecordStore(getWorkerKeyPrefix(workerId, 'preferences'), v.boolean(), services),
    openCalendarSync(workerId, services),
    ...[jobs, assignments, statusEvents, timeEntries].map(lists.restoreList),
  ]);
  const sendToServer = createItemSender(firebase, workerId);
  const outbox: Outbox = await openOutbox({
    workerId,
    services,
    async sendItem(item) {
      const result = await sendToServer(item);
      if (result.outcome === 'sent') retainSentItem(item, { scope, liveLists, lists });
      return result;
    },
    onRefused: (item) => restoreDraft(item, outbox.store.getState().queuedItems, drafts),
    onAccountDisabled,
  });
  const pushRegistrar = createPushRegistrar(workerId, services);

  function refreshPermissions(): void {
    void pushRegistrar.registerDevice();
    void calendarSync.refreshPermission();
  }

  function resumeAfterReconnect(isOnline: boolean): void {
    if (!isOnline) return;
    void pushRegistrar.registerDevice();
    // On a phone Firestore does not observe connectivity and would wait out its backoff.
    disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .catch((error) => crashReporter.reportError(error, { operation: 'restartNetwork' }));
  }

  const disposers = [
    appLifecycle.onForeground(refreshPermissions),
    connectivity.onChange(resumeAfterReconnect),
    services.pushGateway.onMessage(() => void lists.refreshLists()),
    lists.dispose,
    outbox.dispose,
    pushRegistrar.dispose,
  ];
  refreshPermissions();
  void listStorage.removeExpiredLists();
  removeSubmittedDrafts(drafts, liveWindow.from).catch(crashReporter.reportError);

  return {
    scope,
    liveWindow,
    liveLists,
    queryClient,
    lists,
    outbox,
    drafts,
    preferences,
    calendarSync,
    pushRegistrar,
    dispose: () => disposers.forEach((dispose) => dispose()),
    async clearLocalData() {
      await Promise.all([
        listStorage.removeAllLists(),
        calendarSync.reconcileEvents(new Map(), false),
        pushRegistrar.unregisterDevice(),
        reminderScheduler.replaceReminders([]).catch(crashReporter.reportError),
      ]);
    },
  };
}
