import { createHash } from 'node:crypto';
import { idSchema, instantSchema } from '@/domain/primitives';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { retryOnConflict } from '../firestore/conflicts';
import { parseOrSkipDocument } from '../firestore/snapshots';

const registrationSchema = v.object({
  companyId: idSchema,
  workerId: idSchema,
  registeredAt: instantSchema,
});
type Registration = v.InferOutput<typeof registrationSchema>;

/** Does nothing when the worker has registered a different token since. */
export async function removePushToken(
  firestore: Firestore,
  workerId: string,
  token: string,
): Promise<void> {
  await retryOnConflict(async () => {
    const snapshot = await firestore.doc(`workers/${workerId}`).get();
    if (snapshot.get('pushToken') !== token) return;
    await snapshot.ref.update(
      { pushToken: FieldValue.delete(), pushPlatform: FieldValue.delete() },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}

/**
 * Leaves `token` with the worker who registered it last. Worker documents do not show who that
 * is, and triggers arrive in any order, so `pushTokens` stores each token's latest registration.
 */
export async function recordPushToken(
  firestore: Firestore,
  token: string,
  registration: Registration,
): Promise<void> {
  const tokenHash = createHash('sha256').update(token).digest('hex');
  await retryOnConflict(async () => {
    const snapshot = await firestore.doc(`pushTokens/${tokenHash}`).get();
    if (!snapshot.exists) {
      await snapshot.ref.create(registration);
      return;
    }

    const stored = parseOrSkipDocument(registrationSchema, snapshot) ?? registration;
    const [earlier, later] =
      stored.registeredAt <= registration.registeredAt
        ? [stored, registration]
        : [registration, stored];
    if (earlier.workerId !== later.workerId) {
      await removePushToken(firestore, earlier.workerId, token);
    }
    await snapshot.ref.update(later, { lastUpdateTime: snapshot.updateTime });
  });
}
