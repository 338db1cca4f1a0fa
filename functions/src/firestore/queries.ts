import { isConfirmed } from '@/domain/assignments';
import { type Assignment, assignmentSchema, type Job, type Worker } from '@/domain/documents';
import type { Firestore, Query } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { parseOrSkipDocuments } from './snapshots';

// An assignment occupies its slot even when an unrelated field is malformed.
const slotSchema = v.pick(assignmentSchema, ['answer', 'state']);

export function queryByJob(
  firestore: Firestore,
  collectionName: 'assignments' | 'statusEvents' | 'timeEntries' | 'signatures' | 'noShowReports',
  job: Pick<Job, 'id' | 'companyId'>,
): Query {
  return firestore
    .collection(collectionName)
    .where('companyId', '==', job.companyId)
    .where('jobId', '==', job.id);
}

export function queryByWorker(
  firestore: Firestore,
  collectionName: 'assignments' | 'absences',
  worker: Pick<Worker, 'id' | 'companyId'>,
): Query {
  return firestore
    .collection(collectionName)
    .where('companyId', '==', worker.companyId)
    .where('workerId', '==', worker.id);
}

export function queryStatusEvents(firestore: Firestore, assignment: Assignment): Query {
  return firestore
    .collection('statusEvents')
    .where('companyId', '==', assignment.companyId)
    .where('assignmentId', '==', assignment.id);
}

export async function countConfirmedAssignments(firestore: Firestore, job: Job): Promise<number> {
  const { docs } = await queryByJob(firestore, 'assignments', job)
    .where('answer', '==', 'accepted')
    .select('answer', 'state')
    .get();
  return parseOrSkipDocuments(slotSchema, docs).filter(isConfirmed).length;
}
