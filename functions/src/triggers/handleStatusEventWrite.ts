import { wasAccepted } from '@/domain/assignments';
import { assignmentSchema, statusEventSchema } from '@/domain/documents';
import { canAdvanceTo } from '@/domain/statuses';
import type { Dependencies } from '../dependencies';
import { retryOnConflict } from '../firestore/conflicts';
import { parseOrSkipDocument } from '../firestore/snapshots';
import type { WriteEvent } from './writeEvents';

/** Advances `Assignment.state` to the status that the worker sent. */
export async function handleStatusEventWrite(
  { firestore }: Dependencies,
  event: WriteEvent,
): Promise<void> {
  const status = parseOrSkipDocument(statusEventSchema, event.after);
  if (!status) return;

  await retryOnConflict(async () => {
    const snapshot = await firestore.doc(`assignments/${status.assignmentId}`).get();
    const assignment = parseOrSkipDocument(assignmentSchema, snapshot);
    if (!assignment || !wasAccepted(assignment)) return;
    if (!canAdvanceTo(assignment.state, status.kind)) return;
    await snapshot.ref.update(
      { state: status.kind, lastStatusAt: status.at },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
