import type { QueryClient } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import * as v from 'valibot';
import type { Account } from './accountStorage';
import { type Draft, draftSchema, setDraftTimes } from '@/domain/drafts';
import { getLiveWindow, type JobWindow } from '@/domain/jobWindows';
import type { OutboxItem } from '@/domain/outboxItems';
import { normalizeWorkedTimes } from '@/domain/workedTimes';
import { type CalendarSync, openCalendarSync } from '@/services/calendar/calendarSync';
import { createQueryClient } from '@/services/lists/createQueryClient';
import {
  type BookingLists,
  defineLiveLists,
  type ListScope,
} from '@/services/lists/listDefinitions';
import { createListStorage } from '@/services/lists/listStorage';
import { createListSync, type ListSync } from '@/services/lists/listSync';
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
  clearPhone: () => Promise<void>;
}

/** Moves the hours of an item that leaves the outbox unsent into a draft, unless one is newer. */
export async function restoreDraft(item: OutboxItem, drafts: RecordStore<Draft>): Promise<void> {
  if (item.type !== 'timeEntry') return;
  const form = { times: normalizeWorkedTimes(item.payload), savedAt: item.createdAt };
  await drafts.updateRecord(item.payload.assignmentId, (draft) =>
    draft?.form && draft.form.savedAt > form.savedAt ? draft : setDraftTimes(draft, form),
  );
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
  const outbox = await openOutbox({
    workerId,
    services,
    sendItem: createItemSender(firebase, workerId),
    onRefused: (item) => restoreDraft(item, drafts),
    onAccountDisabled,
  });
  const pushRegistrar = createPushRegistrar(workerId, services);

  function refreshPermissions(): void {
    void pushRegistrar.registerPhone();
    void calendarSync.refreshPermission();
  }

  function resumeAfterReconnect(isOnline: boolean): void {
    if (!isOnline) return;
    void pushRegistrar.registerPhone();
    // On a phone Firestore does not observe connectivity and would wait out its backoff.
    disableNetwork(firestore)
      .then(() => enableNetwork(firestore))
      .catch((error) => crashReporter.reportError(error, { operation: 'restartNetwork' }));
  }

  const disposers = [
    appLifecycle.onForeground(refreshPermissions),
    connectivity.onChange(resumeAfterReconnect),
    lists.dispose,
    outbox.dispose,
    pushRegistrar.dispose,
  ];
  refreshPermissions();
  void listStorage.removeExpiredLists();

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
    async clearPhone() {
      await Promise.all([
        listStorage.removeAllLists(),
        calendarSync.reconcileEvents(new Map(), false),
        pushRegistrar.unregisterPhone(),
        reminderScheduler.replaceReminders([]).catch(crashReporter.reportError),
      ]);
    },
  };
}
