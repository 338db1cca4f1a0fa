import { doc, updateDoc } from 'firebase/firestore';
import type { Services } from '@/services/types';

/** Bypasses the outbox: if the write is lost, the job only shows as changed once more. */
export function saveLastSeenVersion(
  assignmentId: string,
  lastSeenVersion: number,
  { firebase, crashReporter }: Services,
): void {
  updateDoc(doc(firebase.firestore, 'assignments', assignmentId), { lastSeenVersion }).catch(
    (error) => crashReporter.reportError(error, { operation: 'saveLastSeenVersion' }),
  );
}
