import { assignmentSchema, type Worker, workerSchema } from '@/domain/documents';
import type { Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { queryByWorker } from '../firestore/queries';
import { parseOrSkipDocument, parseOrSkipDocuments } from '../firestore/snapshots';
import { recordPushToken } from '../push/pushTokens';
import { publishAssignment } from './publication';
import { getWriteTime, type WriteEvent } from './writeEvents';

async function republishAssignments(firestore: Firestore, worker: Worker): Promise<void> {
  const { docs } = await queryByWorker(firestore, 'assignments', worker).get();
  const assignments = parseOrSkipDocuments(assignmentSchema, docs);
  await Promise.all(assignments.map((assignment) => publishAssignment(firestore, assignment)));
}

/** Takes a new push token away from its previous worker, and copies a new name to assignments. */
export async function handleWorkerWrite(
  { firestore }: Dependencies,
  event: WriteEvent,
): Promise<void> {
  const { before, after } = event;
  const worker = parseOrSkipDocument(workerSchema, after);
  if (!worker) return;

  if (worker.pushToken && worker.pushToken !== before.get('pushToken')) {
    await recordPushToken(firestore, worker.pushToken, {
      companyId: worker.companyId,
      workerId: worker.id,
      registeredAt: getWriteTime(event),
    });
  }
  if (before.exists && worker.name !== before.get('name')) {
    await republishAssignments(firestore, worker);
  }
}
