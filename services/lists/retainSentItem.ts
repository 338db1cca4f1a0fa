import { type BookingLists, defineCrewLists, type ListScope } from './listDefinitions';
import type { ListSync } from './listSync';
import { getAssignmentId } from '@/domain/assignments';
import type { OutboxItem } from '@/domain/outboxItems';
import { buildTimeEntry } from '@/domain/timeEntries';
import { areWorkedTimesEqual } from '@/domain/workedTimes';

interface WorkerLists {
  scope: ListScope;
  liveLists: BookingLists;
  lists: ListSync;
}

function retainTimeEntry(
  item: Extract<OutboxItem, { type: 'timeEntry' }>,
  { scope, liveLists, lists }: WorkerLists,
): void {
  const editor = lists.findDocument(
    liveLists.assignments,
    getAssignmentId(item.job.id, scope.workerId),
  );
  if (!editor?.jobEnd) return;

  for (const { assignments, timeEntries } of [
    liveLists,
    defineCrewLists(scope, editor.jobId, editor.jobEnd),
  ]) {
    const member = lists.findDocument(assignments, item.payload.assignmentId);
    const existingEntry = lists.findDocument(timeEntries, item.payload.assignmentId);
    const isListCurrent =
      existingEntry !== undefined &&
      (existingEntry.updatedAt >= item.createdAt ||
        areWorkedTimesEqual(existingEntry, item.payload));
    if (!member || isListCurrent) continue;
    lists.putDocument(
      timeEntries,
      buildTimeEntry({ member, editor, existingEntry }, item.payload, item.createdAt),
    );
  }
}

/**
 * Copies an acknowledged status or time entry into the stored lists. Without it, losing the signal
 * between the response and the next snapshot would show sent hours as missing.
 */
export function retainSentItem(item: OutboxItem, workerLists: WorkerLists): void {
  const { lists, liveLists } = workerLists;
  if (item.type === 'status')
    lists.putDocument(liveLists.statusEvents, { ...item.payload, id: item.id });
  if (item.type === 'timeEntry') retainTimeEntry(item, workerLists);
}
