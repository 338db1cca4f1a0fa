import { randomUUID } from 'node:crypto';
import { storeAbsence, storeWorker } from '../support/isolatedProject';
import { captureUpdate, deliverEvents } from '../support/triggers';
import type { Absence } from '@/domain/documents';
import { handleAbsenceWrite } from '@/functions/src/triggers/handleAbsenceWrite';

describe('an absence decision push', () => {
  let absence: Absence;

  beforeEach(async () => {
    absence = await storeAbsence(await storeWorker(randomUUID()));
  });

  it.each([
    ['approved', 'Absence approved'],
    ['rejected', 'Absence rejected'],
  ])('is sent once when the absence is %s', async (state, title) => {
    const event = await captureUpdate('absences', absence, { state });

    const pushes = await deliverEvents(handleAbsenceWrite, [event, event]);

    expect(pushes).toMatchObject([{ message: { title, data: { kind: 'absenceDecision' } } }]);
  });

  it('announces only the current decision when events arrive out of order', async () => {
    const approvalEvent = await captureUpdate('absences', absence, { state: 'approved' });
    const rejectionEvent = await captureUpdate('absences', absence, { state: 'rejected' });

    const pushes = await deliverEvents(handleAbsenceWrite, [rejectionEvent, approvalEvent]);

    expect(pushes).toMatchObject([{ message: { title: 'Absence rejected' } }]);
  });

  it("is not sent for the worker's cancellation", async () => {
    const event = await captureUpdate('absences', absence, { state: 'cancelled' });

    expect(await deliverEvents(handleAbsenceWrite, [event])).toEqual([]);
  });
});
