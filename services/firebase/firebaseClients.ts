import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@/domain/requests';
import type { SecureStorage } from '@/services/storage/types';
import type { FirebaseClients } from '@/services/types';

// The React Native build exports this function, but the package's typings describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** `appName` separates several sets of clients in one process. */
export function createFirebaseClients(
  options: FirebaseOptions,
  secureStorage: SecureStorage,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);

  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(secureStorage) }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
