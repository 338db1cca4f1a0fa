import { useEnqueueActions } from './useEnqueueActions';
import { useServices } from '@/contexts/ServicesContext';
import { type Booking, getJobSummary } from '@/domain/bookings';
import type { Assignment, Signature } from '@/domain/documents';

type SignatureInput = Pick<Signature, 'signerName' | 'strokesSvg' | 'signedEntries'>;

/** Each action resolves to whether it was stored. */
interface CrewActions {
  reportNoShow: (member: Assignment, comment: string) => Promise<boolean>;
  saveSignature: (input: SignatureInput) => Promise<boolean>;
}

export function useCrewActions(booking: Booking): CrewActions {
  const { clock, haptics } = useServices();
  const enqueueActions = useEnqueueActions();
  const job = getJobSummary(booking);

  return {
    reportNoShow(member, comment) {
      const payload = { assignmentId: member.id, comment, at: clock.getNow().toISOString() };
      return enqueueActions([{ type: 'noShow', payload, job, memberName: member.workerName }]);
    },
    async saveSignature(input) {
      const payload = { ...input, jobId: job.id, signedAt: clock.getNow().toISOString() };
      const isStored = await enqueueActions([{ type: 'signature', payload, job }]);
      if (isStored) haptics.playConfirmation();
      return isStored;
    },
  };
}
