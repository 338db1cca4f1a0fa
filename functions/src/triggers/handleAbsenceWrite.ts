import { absenceSchema } from '@/domain/documents';
import type { Dependencies } from '../dependencies';
import { parseOrSkipDocument } from '../firestore/snapshots';
import { notifyWorkers } from '../push/notifications';
import { buildAbsenceMessage } from '../push/pushTexts';
import type { WriteEvent } from './writeEvents';

/** Announces the dispatcher's decision, unless it has been changed since. */
export async function handleAbsenceWrite(
  dependencies: Dependencies,
  event: WriteEvent,
): Promise<void> {
  const absence = parseOrSkipDocument(absenceSchema, event.after);
  if (!absence || absence.state === event.before.get('state')) return;
  const { state } = absence;
  if (state !== 'approved' && state !== 'rejected') return;

  const currentSnapshot = await dependencies.firestore.doc(`absences/${absence.id}`).get();
  if (currentSnapshot.get('state') !== state) return;
  await notifyWorkers(dependencies, {
    eventId: event.eventId,
    companyId: absence.companyId,
    workerIds: [absence.workerId],
    buildMessage: (language) => buildAbsenceMessage(state, language),
  });
}
