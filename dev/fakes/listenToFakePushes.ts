import type { PushMessage } from '@/domain/pushMessages';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import { FAKE_PUSH_COLLECTION, FIRESTORE_PORT, PROJECT_ID } from '../emulatorSettings';

/** Receives what the fake PushSender sends to `token`, until the Firebase apps are deleted. */
export function listenToFakePushes(
  host: string,
  token: string,
  onMessage: (message: PushMessage) => void,
): void {
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, `fake-push-${token}`));
  // The emulator's owner token bypasses the security rules, which deny this collection.
  connectFirestoreEmulator(firestore, host, FIRESTORE_PORT, { mockUserToken: 'owner' });

  onSnapshot(query(collection(firestore, FAKE_PUSH_COLLECTION), where('token', '==', token)), {
    next(snapshot) {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'added') onMessage(doc.get('message') as PushMessage);
      }
    },
    error(error) {
      const isAppDeleted = error.code === 'aborted';
      if (!isAppDeleted) console.error(`Listening to pushes for token ${token} failed`, error);
    },
  });
}
