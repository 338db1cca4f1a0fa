// Writes that bypass the outbox because they are repeated whenever the stored value is outdated.
// Offline, the SDK holds them until it reconnects.
import { doc, updateDoc } from 'firebase/firestore';
import type { Services } from '@/services/types';

export function saveLastSeenVersion(
  assignmentId: string,
  lastSeenVersion: number,
  { firebase, crashReporter }: Services,
): void {
  updateDoc(doc(firebase.firestore, 'assignments', assignmentId), { lastSeenVersion }).catch(
    (error) => crashReporter.reportError(error, { operation: 'saveLastSeenVersion' }),
  );
}

export function saveWorkerLocale(
  workerId: string,
  locale: string,
  { firebase, crashReporter }: Services,
): void {
  updateDoc(doc(firebase.firestore, 'workers', workerId), { locale }).catch((error) =>
    crashReporter.reportError(error, { operation: 'saveWorkerLocale' }),
  );
}
