import type { PushMessage } from '@/domain/pushMessages';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import { FAKE_PUSH_COLLECTION, FIRESTORE_PORT, PROJECT_ID } from '../emulatorSettings';

/** Receives what the fake PushSender sends to `token`, and returns a function that stops it. */
export function listenToFakePushes(
  host: string,
  token: string,
  onMessage: (message: PushMessage) => void,
): () => Promise<void> {
  const app = initializeApp({ projectId: PROJECT_ID }, `fake-push-${token}`);
  const firestore = getFirestore(app);
  // The emulator's owner token bypasses the security rules, which deny this collection.
  connectFirestoreEmulator(firestore, host, FIRESTORE_PORT, { mockUserToken: 'owner' });

  const pushes = query(collection(firestore, FAKE_PUSH_COLLECTION), where('token', '==', token));
  const unsubscribe = onSnapshot(pushes, (snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'added') onMessage(doc.get('message') as PushMessage);
    }
  });

  return () => {
    unsubscribe();
    return deleteApp(app);
  };
}
