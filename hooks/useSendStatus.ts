import { useEnqueueActions } from './useEnqueueActions';
import { useServices } from '@/contexts/ServicesContext';
import { type Booking, getJobSummary } from '@/domain/bookings';
import type { StatusEvent } from '@/domain/documents';

type SendStatus = (kind: StatusEvent['kind'], note?: string) => Promise<boolean>;

/** Returns a function that queues a status at the tap time and resolves to whether it was stored. */
export function useSendStatus(booking: Booking, onFinished: () => void): SendStatus {
  const { clock, haptics } = useServices();
  const enqueueActions = useEnqueueActions();

  return async function sendStatus(kind, note) {
    const { id: assignmentId, companyId, jobId, workerId } = booking.assignment;
    const at = clock.getNow().toISOString();
    const payload = {
      companyId,
      assignmentId,
      jobId,
      workerId,
      createdBy: workerId,
      kind,
      note,
      at,
    };
    const isStored = await enqueueActions([
      { type: 'status', payload, job: getJobSummary(booking) },
    ]);
    if (!isStored) return false;
    haptics.playConfirmation();
    if (kind === 'finished') onFinished();
    return true;
  };
}
