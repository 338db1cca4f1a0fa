import { useStore } from 'zustand';
import { useSaveLocally } from './useSaveLocally';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { clearDraftTimes, type Draft, endBreak, setDraftTimes, startBreak } from '@/domain/drafts';
import type { WorkedTimes } from '@/domain/primitives';

export function useDrafts(): Partial<Record<string, Draft>> {
  return useStore(useSession().drafts.store);
}

export function useDraft(draftId: string): Draft | undefined {
  return useStore(useSession().drafts.store, (drafts) => drafts[draftId]);
}

/** Each action resolves to whether it was stored. */
interface DraftActions {
  startBreak: () => Promise<boolean>;
  endBreak: () => Promise<boolean>;
  saveTimes: (times: WorkedTimes) => Promise<boolean>;
  /** Removes the form's contents and keeps the timed breaks. */
  clearTimes: () => Promise<boolean>;
}

export function useDraftActions(draftId: string): DraftActions {
  const { clock } = useServices();
  const { drafts } = useSession();
  const saveLocally = useSaveLocally();

  function updateDraft(update: (draft: Draft | undefined, at: string) => Draft): Promise<boolean> {
    const at = clock.getNow().toISOString();
    return saveLocally(drafts.updateRecord(draftId, (draft) => update(draft, at)));
  }

  return {
    startBreak: () => updateDraft(startBreak),
    endBreak: () => updateDraft(endBreak),
    saveTimes: (times) => updateDraft((draft, savedAt) => setDraftTimes(draft, { times, savedAt })),
    clearTimes: () => updateDraft(clearDraftTimes),
  };
}
