// Applies outbox items to the server's documents, so that screens show their effect at once.
import type { Absence, Assignment, Signature, StatusEvent, TimeEntry } from './documents';
import type { OutboxItem, OutboxOverlay } from './outboxItems';
import { lockSignedEntries } from './signatures';
import { buildTimeEntry } from './timeEntries';
import { areWorkedTimesEqual } from './workedTimes';

/** `isQueued` is true while the document's latest change has not reached the server. */
export type Overlaid<Document> = Document & { isQueued?: boolean };

export type OverlayItem = OutboxItem & { isQueued: boolean };
type ItemOfType<Type> = Extract<OverlayItem, { type: Type }>;

/** The documents of one job that the signed-in worker can read. */
export interface JobRecords {
  assignments: Overlaid<Assignment>[];
  statusEvents: Overlaid<StatusEvent>[];
  timeEntries: Overlaid<TimeEntry>[];
  signatures: Overlaid<Signature>[];
}

export function listOverlayItems({ sentItems, queuedItems }: OutboxOverlay): OverlayItem[] {
  return [
    ...sentItems.map((item) => ({ ...item, isQueued: false })),
    ...queuedItems.map((item) => ({ ...item, isQueued: true })),
  ];
}

export function upsertDocuments<Document extends { id: string }>(
  documents: Document[],
  replacements: Document[],
): Document[] {
  const replacedIds = new Set(replacements.map((document) => document.id));
  return [...documents.filter((document) => !replacedIds.has(document.id)), ...replacements];
}

function applyAnswer(
  records: JobRecords,
  item: ItemOfType<'answer'>,
  ownAssignment: Assignment,
): JobRecords {
  // Only the server can confirm an answer, so a queued one leaves the invitation pending.
  if (item.isQueued || ownAssignment.answer !== 'pending') return records;
  const { answer } = item.payload;
  const state = answer === 'accepted' ? 'confirmed' : ownAssignment.state;
  const assignments = upsertDocuments(records.assignments, [{ ...ownAssignment, answer, state }]);
  return { ...records, assignments };
}

function applyStatus(records: JobRecords, item: ItemOfType<'status'>): JobRecords {
  const event = { ...item.payload, id: item.id, isQueued: item.isQueued };
  return { ...records, statusEvents: upsertDocuments(records.statusEvents, [event]) };
}

function applyTimeEntry(
  records: JobRecords,
  item: ItemOfType<'timeEntry'>,
  editor: Assignment,
): JobRecords {
  const { assignmentId } = item.payload;
  const member = records.assignments.find((assignment) => assignment.id === assignmentId);
  const existingEntry = records.timeEntries.find((entry) => entry.id === assignmentId);
  if (!member || existingEntry?.state === 'locked') return records;

  // Applying the item on top of its own result would turn a first entry into a correction.
  const isAlreadyApplied =
    existingEntry?.editedBy === editor.workerId && areWorkedTimesEqual(existingEntry, item.payload);
  const entry = isAlreadyApplied
    ? existingEntry
    : buildTimeEntry({ member, editor, existingEntry }, item.payload, item.createdAt);
  const timeEntries = upsertDocuments(records.timeEntries, [{ ...entry, isQueued: item.isQueued }]);
  return { ...records, timeEntries };
}

function applyNoShow(records: JobRecords, item: ItemOfType<'noShow'>): JobRecords {
  const member = records.assignments.find(({ id }) => id === item.payload.assignmentId);
  if (!member) return records;
  const reportedMember = { ...member, state: 'noShow' as const, isQueued: item.isQueued };
  return { ...records, assignments: upsertDocuments(records.assignments, [reportedMember]) };
}

function applySignature(
  records: JobRecords,
  item: ItemOfType<'signature'>,
  teamLead: Assignment,
): JobRecords {
  const { id, isQueued } = item;
  const { companyId, workerId } = teamLead;
  const signature = { ...item.payload, id, companyId, capturedBy: workerId, isQueued };
  const lockedEntries = lockSignedEntries(records, signature, teamLead, item.createdAt).map(
    ({ entry }) => ({ ...entry, isQueued }),
  );
  return {
    ...records,
    signatures: upsertDocuments(records.signatures, [signature]),
    timeEntries: upsertDocuments(records.timeEntries, lockedEntries),
  };
}

function applyJobItem(records: JobRecords, item: OverlayItem, workerId: string): JobRecords {
  const ownAssignment = records.assignments.find((assignment) => assignment.workerId === workerId);
  if (!ownAssignment || !isItemOfJob(item, ownAssignment.jobId)) return records;

  switch (item.type) {
    case 'answer':
      return applyAnswer(records, item, ownAssignment);
    case 'status':
      return applyStatus(records, item);
    case 'timeEntry':
      return applyTimeEntry(records, item, ownAssignment);
    case 'noShow':
      return applyNoShow(records, item);
    case 'signature':
      return applySignature(records, item, ownAssignment);
    default:
      return records;
  }
}

export function isItemOfJob(item: OutboxItem, jobId: string): boolean {
  return 'job' in item && item.job.id === jobId;
}

export function overlayJobRecords(
  records: JobRecords,
  items: OverlayItem[],
  workerId: string,
): JobRecords {
  return items.reduce((current, item) => applyJobItem(current, item, workerId), records);
}

export function overlayAbsences(
  absences: Absence[],
  items: OverlayItem[],
  owner: Pick<Absence, 'companyId' | 'workerId'>,
): Overlaid<Absence>[] {
  const absencesById = new Map<string, Overlaid<Absence>>(
    absences.map((absence) => [absence.id, absence]),
  );
  for (const item of items) {
    const { id, isQueued } = item;
    if (item.type === 'absence' && !absencesById.has(id)) {
      absencesById.set(id, { ...item.payload, ...owner, id, state: 'pending', isQueued });
    }
    if (item.type === 'absenceCancellation') {
      const absence = absencesById.get(item.payload.absenceId);
      if (absence?.state !== 'pending') continue;
      absencesById.set(absence.id, { ...absence, state: 'cancelled', isQueued });
    }
  }
  return [...absencesById.values()];
}
