import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';

/**
 * One write of a document. Events repeat and arrive out of order, so a handler uses the snapshots
 * to learn what happened, and derives what it writes from the current documents.
 */
export interface WriteEvent {
  /** The same on every delivery of the event. */
  eventId: string;
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

export type TriggerHandler = (dependencies: Dependencies, event: WriteEvent) => Promise<void>;

/** Returns the commit time of a create or update. */
export function getWriteTime({ after }: WriteEvent): string {
  if (!after.updateTime) throw new Error(`Deleted document ${after.ref.path} has no updateTime`);
  return after.updateTime.toDate().toISOString();
}
