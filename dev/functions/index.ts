import { createFunctions } from '@/functions/src/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFakePushSender } from '../fakes/fakePushSender';

const firestore = getFirestore(initializeApp());

export = createFunctions({
  firestore,
  pushSender: createFakePushSender(firestore),
  pushSecrets: [],
  getNow: () => new Date(),
});
