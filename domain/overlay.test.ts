import { type JobRecords, listOverlayItems, overlayAbsences, overlayJobRecords } from './overlay';
import {
  buildAbsence,
  buildAssignment,
  buildStatusEvent,
  buildStoredEntry,
  buildTeamLead,
  buildTimes,
} from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildCancellationAction,
  buildNoShowAction,
  buildQueuedItem,
  buildSentItem,
  buildSignatureAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';

const MEMBER = buildAssignment();
const RECORDS: JobRecords = {
  assignments: [buildTeamLead(), MEMBER],
  statusEvents: [],
  timeEntries: [],
  signatures: [],
};
const NINE_HOURS = buildTimes('08:00', '17:00');
const HOURS_ITEM = buildQueuedItem(buildTimeEntryAction(NINE_HOURS));
const SIGNATURE_ITEM = buildQueuedItem(buildSignatureAction(), 'signature1');

describe('listOverlayItems', () => {
  it('lists sent items before queued items', () => {
    expect(
      listOverlayItems({ sentItems: [HOURS_ITEM], queuedItems: [SIGNATURE_ITEM] }),
    ).toMatchObject([
      { type: 'timeEntry', isQueued: false },
      { type: 'signature', isQueued: true },
    ]);
  });
});

describe('overlayJobRecords', () => {
  it("ignores another job's item", () => {
    const records = { ...RECORDS, assignments: [buildAssignment({ jobId: 'job2' })] };

    expect(overlayJobRecords(records, [buildQueuedItem(buildStatusAction())], 'member')).toEqual(
      records,
    );
  });

  it('keeps a withdrawal that follows an acknowledged accept', () => {
    const records = { ...RECORDS, assignments: [buildAssignment({ answer: 'withdrawn' })] };

    expect(overlayJobRecords(records, [buildSentItem(buildAnswerAction())], 'member')).toEqual(
      records,
    );
  });

  it('lists a status once when the snapshot already holds it', () => {
    const event = buildStatusEvent('arrived', '07:55');
    const items = [buildSentItem(buildStatusAction(), event.id)];

    const { statusEvents } = overlayJobRecords(
      { ...RECORDS, statusEvents: [event] },
      items,
      'member',
    );

    expect(statusEvents).toEqual([{ ...event, isQueued: false }]);
  });

  it('shows the later of two queued entries', () => {
    const items = [buildQueuedItem(buildTimeEntryAction(), 'earlier'), HOURS_ITEM];

    expect(overlayJobRecords(RECORDS, items, 'member').timeEntries).toMatchObject([
      { netMinutes: 540, state: 'submitted', isQueued: true },
    ]);
  });

  it("shows a leader's queued edit as a correction", () => {
    const records = { ...RECORDS, timeEntries: [buildStoredEntry(MEMBER)] };

    expect(overlayJobRecords(records, [HOURS_ITEM], 'lead').timeEntries).toMatchObject([
      { netMinutes: 540, state: 'corrected', editedBy: 'lead' },
    ]);
  });

  it("keeps a leader's first entry submitted when the snapshot already holds it", () => {
    const records = {
      ...RECORDS,
      timeEntries: [buildStoredEntry(MEMBER, { ...NINE_HOURS, editedBy: 'lead' })],
    };

    expect(overlayJobRecords(records, [HOURS_ITEM], 'lead').timeEntries).toMatchObject([
      { state: 'submitted' },
    ]);
  });

  it('leaves a locked entry unchanged', () => {
    const records = { ...RECORDS, timeEntries: [buildStoredEntry(MEMBER, { state: 'locked' })] };

    expect(overlayJobRecords(records, [HOURS_ITEM], 'member')).toEqual(records);
  });

  it('shows a queued no-show on the member', () => {
    const { assignments } = overlayJobRecords(
      RECORDS,
      [buildQueuedItem(buildNoShowAction())],
      'lead',
    );

    expect(assignments).toContainEqual({ ...MEMBER, state: 'noShow', isQueued: true });
  });

  it('locks a queued entry at the times of a queued signature', () => {
    expect(overlayJobRecords(RECORDS, [HOURS_ITEM, SIGNATURE_ITEM], 'lead')).toMatchObject({
      timeEntries: [{ state: 'locked', signatureId: 'signature1', netMinutes: 480 }],
      signatures: [{ id: 'signature1', capturedBy: 'lead', isQueued: true }],
    });
  });

  it('does not lock the entry of a member with a queued no-show', () => {
    const items = [HOURS_ITEM, buildQueuedItem(buildNoShowAction(), 'report1'), SIGNATURE_ITEM];

    expect(overlayJobRecords(RECORDS, items, 'lead').timeEntries).toMatchObject([
      { state: 'submitted' },
    ]);
  });
});

describe('overlayAbsences', () => {
  const owner = { companyId: 'company1', workerId: 'member' };
  const request = buildQueuedItem(buildAbsenceAction(), 'absence1');
  const cancellation = buildQueuedItem(buildCancellationAction('absence1'));

  it('shows a queued absence as pending', () => {
    expect(overlayAbsences([], [request], owner)).toEqual([
      { ...buildAbsence({ state: 'pending' }), isQueued: true },
    ]);
  });

  it('shows one cancelled absence after adding and cancelling it offline', () => {
    expect(overlayAbsences([], [request, cancellation], owner)).toMatchObject([
      { id: 'absence1', state: 'cancelled', isQueued: true },
    ]);
  });

  it.each([request, cancellation])('keeps an approval despite a queued $type', (item) => {
    const absences = [buildAbsence({ id: 'absence1', state: 'approved' })];

    expect(overlayAbsences(absences, [item], owner)).toEqual(absences);
  });
});
