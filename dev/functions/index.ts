import { FUNCTIONS_REGION } from '@/domain/requests';
import { createFunctions } from '@/functions/src/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { createFakePushSender } from '../fakes/fakePushSender';

const firestore = getFirestore(initializeApp());

const functions = createFunctions({
  firestore,
  pushSender: createFakePushSender(firestore),
  pushSecrets: [],
  getNow: () => new Date(),
});

/** The benchmarks compare each callable with this one-document transaction. */
const runBaselineTransaction = onCall({ region: FUNCTIONS_REGION }, () =>
  firestore.runTransaction(async (transaction) => {
    const { ref } = await transaction.get(firestore.doc('devBenchmarks/baseline'));
    transaction.set(ref, { updatedAt: new Date().toISOString() });
  }),
);

export = { ...functions, runBaselineTransaction };
