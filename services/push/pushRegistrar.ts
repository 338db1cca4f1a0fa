import { deleteField, doc, getDoc, updateDoc } from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PushRegistration } from './types';
import { succeedsWithin } from '@/services/async/succeedsWithin';
import type { PermissionState } from '@/services/device/types';
import type { Services } from '@/services/types';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Keeps this phone's push token and locale in the worker's document. No method rejects. */
export interface PushRegistrar {
  store: StoreApi<{ permission: PermissionState }>;
  /** Reads the permission again and registers the phone if it is not registered yet. */
  registerPhone: () => Promise<void>;
  /** Waits at most two seconds for the network. */
  unregisterPhone: () => Promise<void>;
  dispose: () => void;
}

export function createPushRegistrar(workerId: string, services: Services): PushRegistrar {
  const { pushGateway, connectivity, crashReporter } = services;
  const workerReference = doc(services.firebase.firestore, 'workers', workerId);
  const store = createStore<{ permission: PermissionState }>(() => ({
    permission: 'undetermined',
  }));
  let savedToken: string | null = null;
  let isRegistering = false;
  let isDisposed = false;

  function saveRegistration({ token, platform }: PushRegistration): void {
    if (isDisposed || token === savedToken) return;
    savedToken = token;
    updateDoc(workerReference, { pushToken: token, pushPlatform: platform }).catch((error) => {
      savedToken = null;
      crashReporter.reportError(error, { operation: 'savePushToken' });
    });
  }

  async function requestToken(): Promise<void> {
    // Android's permission prompt triggers a foreground event, which calls registerPhone again.
    if (isRegistering || savedToken !== null) return;
    isRegistering = true;
    try {
      const registration = await pushGateway.register();
      if (registration) saveRegistration(registration);
    } finally {
      isRegistering = false;
    }
  }

  async function readPermission(): Promise<void> {
    store.setState({ permission: await pushGateway.getPermission() });
  }

  async function clearOwnToken(): Promise<void> {
    // The worker may have signed in on another phone since, whose token must stay.
    const worker = await getDoc(workerReference);
    if (savedToken === null || worker.get('pushToken') !== savedToken) return;
    await updateDoc(workerReference, { pushToken: deleteField(), pushPlatform: deleteField() });
  }

  const unsubscribeFromTokens = pushGateway.onTokenChange(saveRegistration);

  return {
    store,
    async registerPhone() {
      try {
        await readPermission();
        await requestToken().finally(readPermission);
      } catch (error) {
        if (connectivity.isOnline())
          crashReporter.reportError(error, { operation: 'registerPush' });
      }
    },
    async unregisterPhone() {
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
