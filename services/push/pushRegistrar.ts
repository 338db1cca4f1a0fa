import isDeepEqual from 'fast-deep-equal';
import { deleteField, doc, getDocFromServer, updateDoc } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PushRegistration } from './types';
import { selectLanguage } from '@/domain/languages';
import { succeedsWithin } from '@/services/async/succeedsWithin';
import type { PermissionState } from '@/services/device/types';
import { getErrorCode } from '@/services/firebase/getErrorCode';
import type { Services } from '@/services/types';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Keeps this phone's push token and language in the worker's document. No method rejects. */
export interface PushRegistrar {
  store: StoreApi<{ permission: PermissionState }>;
  /** Reads the permission again, and completes or updates the registration. */
  registerDevice: () => Promise<void>;
  /** Waits at most two seconds for the network. */
  unregisterDevice: () => Promise<void>;
  dispose: () => void;
}

export function createPushRegistrar(workerId: string, services: Services): PushRegistrar {
  const { pushGateway, connectivity, localization, crashReporter } = services;
  const workerReference = doc(services.firebase.firestore, 'workers', workerId);
  const store = createStore<{ permission: PermissionState }>(() => ({
    permission: 'undetermined',
  }));
  let registration: PushRegistration | null = null;
  let savedFields: object | undefined;
  let isRequestingToken = false;
  let isDisposed = false;

  /** Without a connection, the next reconnect or return to the foreground tries again. */
  function reportFailure(error: unknown): void {
    if (isDisposed || !connectivity.isOnline() || getErrorCode(error) === 'unavailable') return;
    crashReporter.reportError(error, { operation: 'registerPush' });
  }

  async function saveRegistration({ token, platform }: PushRegistration): Promise<void> {
    const locale = selectLanguage(localization.getSettings().languageTags);
    const fields = { pushToken: token, pushPlatform: platform, locale };
    if (isDeepEqual(fields, savedFields)) return;

    const worker = await getDocFromServer(workerReference);
    const isOutdated = Object.entries(fields).some(([name, value]) => worker.get(name) !== value);
    if (isOutdated && !isDisposed) await updateDoc(workerReference, fields);
    savedFields = fields;
  }

  async function readPermission(): Promise<void> {
    store.setState({ permission: await pushGateway.getPermission() });
  }

  async function requestToken(): Promise<void> {
    isRequestingToken = true;
    try {
      registration = await pushGateway.register();
    } finally {
      isRequestingToken = false;
    }
  }

  async function registerDevice(): Promise<void> {
    await readPermission();
    // Android's permission prompt triggers a foreground event, which calls this function again.
    if (!registration && !isRequestingToken) await requestToken().finally(readPermission);
    if (registration) await saveRegistration(registration);
  }

  async function clearOwnToken(): Promise<void> {
    // The worker may have signed in on another phone since, whose token must stay.
    const worker = await getDocFromServer(workerReference);
    if (!registration || worker.get('pushToken') !== registration.token) return;
    await updateDoc(workerReference, { pushToken: deleteField(), pushPlatform: deleteField() });
  }

  const unsubscribeFromTokens = pushGateway.onTokenChange((newRegistration) => {
    registration = newRegistration;
    saveRegistration(newRegistration).catch(reportFailure);
  });

  return {
    store,
    registerDevice: () => registerDevice().catch(reportFailure),
    async unregisterDevice() {
      const requests = [pushGateway.unregister()];
      if (connectivity.isOnline()) requests.push(clearOwnToken());
      await succeedsWithin(Promise.allSettled(requests), UNREGISTER_TIMEOUT_MS);
    },
    dispose() {
      isDisposed = true;
      unsubscribeFromTokens();
    },
  };
}
