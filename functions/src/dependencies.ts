import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from './push/types';

/** The first parameter of every callable and trigger handler. */
export interface Dependencies {
  firestore: Firestore;
  pushSender: PushSender;
  getNow: () => Date;
}
