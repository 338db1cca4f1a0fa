import { findOverlappingAbsence, isValidDateRange } from '@/domain/absences';
import { type Absence, absenceSchema } from '@/domain/documents';
import { type RequestAbsenceRequest, requestAbsenceRequestSchema } from '@/domain/requests';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { queryByWorker } from '../firestore/queries';
import { parseOrSkipDocuments } from '../firestore/snapshots';
import { type Call, parseWorkerRequest } from './calls';
import { applyInTransaction, type RequestContext } from './idempotency';
import { createRefusal } from './refusals';

async function applyAbsence(
  transaction: Transaction,
  { firestore, request, caller }: RequestContext<RequestAbsenceRequest>,
): Promise<void> {
  const { requestId, type, from, to, note } = request;
  const subject = `from ${from} to ${to}`;
  if (!isValidDateRange(request)) throw createRefusal('invalidDateRange', subject);

  // Transactions are serializable, so this query also excludes a simultaneous overlapping request.
  const { docs } = await transaction.get(
    queryByWorker(firestore, 'absences', caller).where('to', '>=', from).orderBy('to', 'desc'),
  );
  const conflict = findOverlappingAbsence(request, parseOrSkipDocuments(absenceSchema, docs));
  if (conflict) {
    const conflictingAbsence = { type: conflict.type, from: conflict.from, to: conflict.to };
    throw createRefusal('absenceOverlap', subject, { conflictingAbsence });
  }

  const absence: Omit<Absence, 'id'> = {
    companyId: caller.companyId,
    workerId: caller.id,
    type,
    from,
    to,
    state: 'pending',
  };
  transaction.create(firestore.doc(`absences/${requestId}`), note ? { ...absence, note } : absence);
}

export async function requestAbsence(dependencies: Dependencies, call: Call): Promise<void> {
  const request = parseWorkerRequest(requestAbsenceRequestSchema, call);
  await applyInTransaction(dependencies, { request, apply: applyAbsence });
}
