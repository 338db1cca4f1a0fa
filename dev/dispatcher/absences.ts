import { type Absence, absenceSchema, type Company } from '@/domain/documents';
import { compareIsoStrings } from '@/domain/instants';
import { runTransaction } from '@/functions/src/firestore/conflicts';
import { parseDocument } from '@/functions/src/firestore/snapshots';
import type { Dispatcher } from './connection';
import { queryByCompany, readDocument, readDocuments } from './documents';

export async function listAbsences(dispatcher: Dispatcher, company: Company): Promise<Absence[]> {
  const absences = await readDocuments(
    queryByCompany(dispatcher, 'absences', company),
    absenceSchema,
  );
  return absences.sort((first, second) => compareIsoStrings(first.from, second.from));
}

export async function reviewAbsence(
  dispatcher: Dispatcher,
  absenceId: string,
  decision: 'approved' | 'rejected',
): Promise<void> {
  const { id } = await readDocument(dispatcher, 'absences', absenceSchema, absenceId);
  const reference = dispatcher.firestore.doc(`absences/${id}`);
  // The transaction keeps a decision from overwriting the worker's simultaneous cancellation.
  await runTransaction(dispatcher.firestore, async (transaction) => {
    const state = parseDocument(absenceSchema, await transaction.get(reference))?.state;
    if (state !== 'pending') throw new Error(`Absence ${id} is already ${state}`);
    transaction.update(reference, { state: decision });
  });
}
