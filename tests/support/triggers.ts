import { randomUUID } from 'node:crypto';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import { createDependencies, firestore } from './isolatedProject';
import type { PushDelivery } from '@/functions/src/push/types';
import type { TriggerHandler, WriteEvent } from '@/functions/src/triggers/writeEvents';

/** Performs `write` and returns the event that a trigger would receive. */
export async function captureWrite(
  path: string,
  write: (reference: DocumentReference) => Promise<unknown>,
): Promise<WriteEvent> {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await write(reference);
  return { eventId: randomUUID(), before, after: await reference.get() };
}

export function captureUpdate(
  collectionName: string,
  { id }: { id: string },
  fields: DocumentData,
): Promise<WriteEvent> {
  return captureWrite(`${collectionName}/${id}`, (reference) => reference.update(fields));
}

/** Delivers `events` in the given order and returns the pushes that they caused. */
export async function deliverEvents(
  handler: TriggerHandler,
  events: WriteEvent[],
): Promise<PushDelivery[]> {
  const dependencies = createDependencies();
  for (const event of events) await handler(dependencies, event);
  return dependencies.sentPushes;
}

export function listPushKinds(pushes: PushDelivery[]): string[] {
  return pushes.map(({ message }) => message.data.kind);
}
