import {
  type BookingLists,
  defineAbsenceList,
  defineCrewLists,
  type ListScope,
} from './listDefinitions';
import type { ListSync } from './listSync';
import type { ListDefinition, ListDocument } from './types';
import type { OutboxItem } from '@/domain/outboxItems';
import {
  type JobRecords,
  overlayAbsences,
  type OverlayItem,
  overlayJobRecords,
} from '@/domain/overlay';

interface WorkerLists {
  scope: ListScope;
  liveLists: BookingLists;
  lists: ListSync;
}

type RecordLists = { [Name in keyof JobRecords]?: ListDefinition<JobRecords[Name][number]> };

/** After a lost response, the acknowledgement can arrive later than someone else's correction. */
function isSuperseded(item: OutboxItem, { timeEntries }: JobRecords, workerId: string): boolean {
  if (item.type !== 'timeEntry') return false;
  const entry = timeEntries.find(({ id }) => id === item.payload.assignmentId);
  return entry !== undefined && entry.editedBy !== workerId && entry.updatedAt >= item.createdAt;
}

function retainJobItem(
  item: OverlayItem,
  jobId: string,
  definitions: RecordLists,
  { scope, lists }: WorkerLists,
): void {
  function readList<Document extends ListDocument & { jobId: string }>(
    definition: ListDefinition<Document> | undefined,
  ): Document[] {
    return definition
      ? lists.getDocuments(definition).filter((document) => document.jobId === jobId)
      : [];
  }

  const { assignments, statusEvents, timeEntries, signatures } = definitions;
  const storedRecords = {
    assignments: readList(assignments),
    statusEvents: readList(statusEvents),
    timeEntries: readList(timeEntries),
    signatures: readList(signatures),
  };
  if (isSuperseded(item, storedRecords, scope.workerId)) return;

  const records = overlayJobRecords(storedRecords, [item], scope.workerId);
  if (assignments) lists.putDocuments(assignments, records.assignments);
  if (statusEvents) lists.putDocuments(statusEvents, records.statusEvents);
  if (timeEntries) lists.putDocuments(timeEntries, records.timeEntries);
  if (signatures) lists.putDocuments(signatures, records.signatures);
}

/**
 * Copies the effect of an acknowledged item into the stored lists. Without it, losing the signal
 * between the response and the next snapshot would show sent hours as missing.
 */
export function retainSentItem(item: OutboxItem, workerLists: WorkerLists): void {
  const { scope, liveLists, lists } = workerLists;
  const sentItem = { ...item, isQueued: false };

  if (item.type === 'absence' || item.type === 'absenceCancellation') {
    const definition = defineAbsenceList(scope);
    const owner = { companyId: scope.companyId, workerId: scope.workerId };
    lists.putDocuments(
      definition,
      overlayAbsences(lists.getDocuments(definition), [sentItem], owner),
    );
    return;
  }

  const job = lists.getDocuments(liveLists.jobs).find(({ id }) => id === item.job.id);
  if (!job) return;
  retainJobItem(sentItem, job.id, liveLists, workerLists);
  retainJobItem(sentItem, job.id, defineCrewLists(scope, job.id, job.end), workerLists);
}
