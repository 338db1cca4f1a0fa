import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from './useDraft';
import { useEnqueueActions } from './useEnqueueActions';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { type Booking, getJobSummary } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import { recordSubmission } from '@/domain/drafts';
import { MAX_BREAK_COUNT } from '@/domain/limits';
import type { OutboxAction } from '@/domain/outboxItems';
import type { WorkedTimes } from '@/domain/primitives';
import {
  areWorkedTimesEqual,
  areWorkedTimesValid,
  normalizeWorkedTimes,
} from '@/domain/workedTimes';

interface TimesForm {
  times: WorkedTimes;
  /** Also autosaves `times` as the draft. */
  setTimes: (times: WorkedTimes) => void;
  /** Resolves to whether the draft was stored. */
  saveDraft: () => Promise<boolean>;
  discardDraft: () => Promise<void>;
  /** Queues the times for each of `members`. Resolves to whether they were valid and stored. */
  submitTimes: (members: CrewMember[]) => Promise<boolean>;
}

/** The form follows `prefilledTimes` until the user edits it. */
export function useTimesForm(
  booking: Booking,
  draftId: string,
  prefilledTimes: WorkedTimes,
): TimesForm {
  const { t } = useTranslation();
  const { clock, crashReporter } = useServices();
  const { drafts } = useSession();
  const showToast = useShowToast();
  const draftActions = useDraftActions(draftId);
  const enqueueActions = useEnqueueActions();
  const [editedTimes, setEditedTimes] = useState<WorkedTimes | null>(null);
  const times = editedTimes ?? prefilledTimes;

  function buildAction({ assignment }: CrewMember): OutboxAction {
    return {
      type: 'timeEntry',
      payload: { assignmentId: assignment.id, ...normalizeWorkedTimes(times) },
      job: getJobSummary(booking),
      memberName: assignment.id === booking.assignment.id ? undefined : assignment.workerName,
    };
  }

  function closeSubmittedDraft(id: string): Promise<void> {
    const canTapsFollow = id === booking.assignment.id && booking.assignment.state !== 'finished';
    if (!canTapsFollow) return drafts.removeRecord(id);
    const submission = { times, savedAt: clock.getNow().toISOString() };
    return drafts.updateRecord(id, (draft) => recordSubmission(draft, submission));
  }

  function getBlockingMessage(): string | null {
    if (!areWorkedTimesValid(times)) return t('time.fixErrors');
    if (times.breaks.length > MAX_BREAK_COUNT)
      return t('time.breakLimit', { limit: MAX_BREAK_COUNT });
    return null;
  }

  return {
    times,
    setTimes(newTimes) {
      setEditedTimes(newTimes);
      void draftActions.saveTimes(newTimes);
    },
    saveDraft: () => draftActions.saveTimes(times),
    async discardDraft() {
      if (await draftActions.clearTimes()) setEditedTimes(null);
    },
    async submitTimes(members) {
      const blockingMessage = getBlockingMessage();
      if (blockingMessage) {
        showToast({ kind: 'error', text: blockingMessage });
        return false;
      }
      // Resubmitting equal times would mark the entry as corrected and notify its owner.
      const changedMembers = members.filter(
        ({ timeEntry }) => !timeEntry || !areWorkedTimesEqual(timeEntry, times),
      );
      if (changedMembers.length === 0) showToast({ kind: 'success', text: t('time.unchanged') });
      else if (!(await enqueueActions(changedMembers.map(buildAction)))) return false;
      for (const id of new Set([draftId, ...members.map(({ assignment }) => assignment.id)])) {
        closeSubmittedDraft(id).catch(crashReporter.reportError);
      }
      return true;
    },
  };
}
