import { useMemo } from 'react';
import { useEnqueueActions } from './useEnqueueActions';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { getExpectedJob } from '@/domain/answers';
import { type Booking, getJobSummary } from '@/domain/bookings';
import type { OutboxAction } from '@/domain/outboxItems';

/** Each action resolves to whether it was stored. */
interface AnswerActions {
  acceptInvitation: (booking: Booking) => Promise<boolean>;
  declineInvitation: (booking: Booking, reason: string) => Promise<boolean>;
}

function buildAnswerAction(
  booking: Booking,
  answer: 'accepted' | 'declined',
  declineReason?: string,
): OutboxAction {
  const expectedJob = getExpectedJob(booking.job);
  const payload = { assignmentId: booking.assignment.id, answer, expectedJob, declineReason };
  return { type: 'answer', payload, job: getJobSummary(booking) };
}

export function useAnswerActions(): AnswerActions {
  const { haptics } = useServices();
  const { calendarSync } = useSession();
  const enqueueActions = useEnqueueActions();

  return useMemo(
    () => ({
      async acceptInvitation(booking) {
        if (!(await enqueueActions([buildAnswerAction(booking, 'accepted')]))) return false;
        haptics.playConfirmation();
        if (calendarSync.store.getState().permission === 'undetermined') {
          void calendarSync.requestPermission();
        }
        return true;
      },
      declineInvitation: (booking, reason) =>
        enqueueActions([buildAnswerAction(booking, 'declined', reason || undefined)]),
    }),
    [enqueueActions, haptics, calendarSync],
  );
}
