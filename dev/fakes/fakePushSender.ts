import type { PushSender } from '@/functions/src/push/types';
import type { Firestore } from 'firebase-admin/firestore';
import { FAKE_PUSH_COLLECTION } from '../emulatorSettings';

/** Delivers pushes as documents in the Firestore emulator, where the fake gateway reads them. */
export function createFakePushSender(firestore: Firestore): PushSender {
  return {
    async sendPushes(deliveries) {
      const batch = firestore.batch();
      for (const delivery of deliveries) {
        batch.create(firestore.collection(FAKE_PUSH_COLLECTION).doc(), delivery);
      }
      await batch.commit().catch((error: unknown) => {
        console.error(`Failed to store ${deliveries.length} fake pushes`, error);
      });
      return { unregisteredTokens: [] };
    },
  };
}
