import { type Worker, workerSchema } from '@/domain/documents';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { isAlreadyExistsError, retryOnConflict, runTransaction } from '../firestore/conflicts';
import { parseDocument } from '../firestore/snapshots';
import { createRefusal } from './refusals';

interface RequestIdentity {
  callerId: string;
  requestId: string;
}

interface DocumentReader {
  getAll: (...references: DocumentReference[]) => Promise<DocumentSnapshot[]>;
}

interface DocumentWriter {
  create: (reference: DocumentReference, data: DocumentData) => unknown;
}

export interface RequestContext<Request> {
  firestore: Firestore;
  request: Request;
  /** The active worker who sent the request. */
  caller: Worker;
  /** The document at `Operation.targetPath`. */
  target: DocumentSnapshot | undefined;
  now: Date;
}

interface Operation<Request, Writer> {
  request: Request & RequestIdentity;
  /** The first document that `apply` needs; it is read in the same round trip as the caller. */
  targetPath?: string;
  /** Adds the request's writes to `writer`, or throws a refusal. Runs again after a conflict. */
  apply: (writer: Writer, context: RequestContext<Request>) => Promise<void>;
}

function getReceiptRef(firestore: Firestore, request: RequestIdentity): DocumentReference {
  return firestore.doc(`workers/${request.callerId}/requests/${request.requestId}`);
}

/** A receipt is committed with the writes, so a repeated request succeeds and changes nothing. */
async function applyOnce<Request, Writer extends DocumentWriter>(
  { firestore, getNow }: Dependencies,
  { request, targetPath, apply }: Operation<Request, Writer>,
  reader: DocumentReader,
  writer: Writer,
): Promise<void> {
  const callerRef = firestore.doc(`workers/${request.callerId}`);
  const receiptRef = getReceiptRef(firestore, request);
  const targetRefs = targetPath ? [firestore.doc(targetPath)] : [];
  const [callerSnapshot, receipt, target] = await reader.getAll(
    callerRef,
    receiptRef,
    ...targetRefs,
  );
  if (receipt?.exists) return;

  const caller = parseDocument(workerSchema, callerSnapshot);
  if (!caller?.active) throw createRefusal('accountDisabled', `worker ${request.callerId}`);

  const now = getNow();
  await apply(writer, { firestore, request, caller, target, now });
  writer.create(receiptRef, { companyId: caller.companyId, appliedAt: now.toISOString() });
}

/** Locks the caller, the target and each document that `operation.apply` reads transactionally. */
export async function applyInTransaction<Request>(
  dependencies: Dependencies,
  operation: Operation<Request, Transaction>,
): Promise<void> {
  try {
    await runTransaction(dependencies.firestore, (transaction) =>
      applyOnce(dependencies, operation, transaction, transaction),
    );
  } catch (error) {
    if (!isAlreadyExistsError(error)) throw error;
    const { requestId } = operation.request;
    throw createRefusal('invalidRequest', `requestId ${requestId} was used by another worker`);
  }
}

/** For contended documents. `operation.apply` must guard its writes with preconditions. */
export async function applyOptimistically<Request>(
  dependencies: Dependencies,
  operation: Operation<Request, WriteBatch>,
): Promise<void> {
  const { firestore } = dependencies;
  try {
    await retryOnConflict(async () => {
      const batch = firestore.batch();
      await applyOnce(dependencies, operation, firestore, batch);
      await batch.commit();
    });
  } catch (error) {
    // Without locks, the original of a repeated request can commit after the receipt was read. A
    // rule then sees its effect: a repeated accept finds the last slot taken by its own worker.
    const receipt = await getReceiptRef(firestore, operation.request).get();
    if (!receipt.exists) throw error;
  }
}
