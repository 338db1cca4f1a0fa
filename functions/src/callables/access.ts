import { getAssignmentId } from '@/domain/assignments';
import {
  type Assignment,
  assignmentSchema,
  type Job,
  jobSchema,
  type Worker,
} from '@/domain/documents';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { type DocumentSchema, parseDocument } from '../firestore/snapshots';
import { createRefusal } from './refusals';

interface CallerContext {
  firestore: Firestore;
  caller: Worker;
}

/** A missing document and another company's document are refused alike, which reveals neither. */
export function requireCompanyDocument<Document extends { companyId: string }>(
  schema: DocumentSchema<Document>,
  snapshot: DocumentSnapshot | undefined,
  caller: Worker,
): Document {
  const document = parseDocument(schema, snapshot);
  if (document?.companyId === caller.companyId) return document;
  throw createRefusal('permissionDenied', `document ${snapshot?.ref.path}`);
}

/** Reads outside the transaction: a lock on the job would make its whole crew contend. */
export async function readJob({ firestore, caller }: CallerContext, jobId: string): Promise<Job> {
  return requireCompanyDocument(jobSchema, await firestore.doc(`jobs/${jobId}`).get(), caller);
}

/** Returns the caller's own assignment on the job of `member`. */
export async function readCallerAssignment(
  transaction: Transaction,
  { firestore, caller }: CallerContext,
  member: Assignment,
): Promise<Assignment> {
  const assignmentId = getAssignmentId(member.jobId, caller.id);
  if (assignmentId === member.id) return member;
  const snapshot = await transaction.get(firestore.doc(`assignments/${assignmentId}`));
  return requireCompanyDocument(assignmentSchema, snapshot, caller);
}
