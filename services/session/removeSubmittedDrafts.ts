import { type Draft, wasSubmittedBefore } from '@/domain/drafts';
import type { RecordStore } from '@/services/storage/recordStore';

/** Start-up reads every draft, and a shift without a Finished status leaves one behind. */
export async function removeSubmittedDrafts(
  drafts: RecordStore<Draft>,
  submittedBefore: string,
): Promise<void> {
  for (const [id, draft] of Object.entries(drafts.store.getState())) {
    if (draft && wasSubmittedBefore(draft, submittedBefore)) await drafts.removeRecord(id);
  }
}
