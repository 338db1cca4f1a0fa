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

export function createSecurePersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence(secureStorage);
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);

  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
