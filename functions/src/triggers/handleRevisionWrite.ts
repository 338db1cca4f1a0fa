import { jobSchema, timeEntrySchema } from '@/domain/documents';
import { isSetByTeamLead } from '@/domain/timeEntries';
import type { Dependencies } from '../dependencies';
import { parseOrSkipDocument } from '../firestore/snapshots';
import { notifyAboutJob } from '../push/notifications';
import type { WriteEvent } from './writeEvents';

/** Tells a worker that a team leader replaced their hours, by an edit or through a signature. */
export async function handleRevisionWrite(
  dependencies: Dependencies,
  event: WriteEvent,
): Promise<void> {
  if (event.before.exists) return;
  const revision = parseOrSkipDocument(timeEntrySchema, event.after);
  if (!revision || !isSetByTeamLead(revision) || revision.state === 'submitted') return;

  const jobSnapshot = await dependencies.firestore.doc(`jobs/${revision.jobId}`).get();
  const job = parseOrSkipDocument(jobSchema, jobSnapshot);
  if (!job) return;
  await notifyAboutJob(dependencies, {
    eventId: event.eventId,
    kind: 'correction',
    job,
    workerIds: [revision.workerId],
  });
}
