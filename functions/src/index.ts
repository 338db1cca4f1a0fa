import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions';
import { createPlatformPushSender, PUSH_SECRETS } from './push/senders/platformPushSender';

export = createFunctions({
  firestore: getFirestore(initializeApp()),
  pushSender: createPlatformPushSender(),
  pushSecrets: PUSH_SECRETS,
  getNow: () => new Date(),
});
