import type { TimeEntry } from '@/domain/documents';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Merges, so that fields which the dispatch tool added to the entry are kept. */
export function writeTimeEntry(
  transaction: Transaction,
  firestore: Firestore,
  entry: TimeEntry,
): void {
  const { id, ...fields } = entry;
  transaction.set(firestore.doc(`timeEntries/${id}`), fields, { merge: true });
}

/** A revision is an immutable copy of the entry as one request wrote it. */
export function appendRevision(
  transaction: Transaction,
  firestore: Firestore,
  entry: TimeEntry,
  requestId: string,
): void {
  const { id, ...fields } = entry;
  transaction.create(firestore.doc(`timeEntries/${id}/revisions/${requestId}`), fields);
}
