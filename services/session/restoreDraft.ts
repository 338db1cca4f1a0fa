import { type Draft, setDraftTimes } from '@/domain/drafts';
import type { OutboxItem } from '@/domain/outboxItems';
import { isRetryOf } from '@/domain/retries';
import { normalizeWorkedTimes } from '@/domain/workedTimes';
import type { RecordStore } from '@/services/storage/recordStore';

/** Moves the hours of an item that leaves the outbox unsent into a draft, unless newer ones exist. */
export async function restoreDraft(
  item: OutboxItem,
  queuedItems: OutboxItem[],
  drafts: RecordStore<Draft>,
): Promise<void> {
  if (item.type !== 'timeEntry') return;
  if (queuedItems.some((other) => other.id !== item.id && isRetryOf(other, item))) return;

  const form = { times: normalizeWorkedTimes(item.payload), savedAt: item.createdAt };
  await drafts.updateRecord(item.payload.assignmentId, (draft) =>
    draft?.form && draft.form.savedAt > form.savedAt ? draft : setDraftTimes(draft, form),
  );
}
