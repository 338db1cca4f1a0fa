import type { ReactElement } from 'react';
import { isConfirmedTeamLead } from '@/domain/assignments';
import type { Booking } from '@/domain/bookings';
import type { Job } from '@/domain/documents';
import { DAY_MS } from '@/domain/instants';
import { useCalendarReconciliation } from '@/hooks/background/useCalendarReconciliation';
import { useOutboxToasts } from '@/hooks/background/useOutboxToasts';
import { useReminderScheduling } from '@/hooks/background/useReminderScheduling';
import { useAbsences } from '@/hooks/useAbsences';
import { useLiveBookings } from '@/hooks/useBookings';
import { useCrewLists } from '@/hooks/useCrew';
import { useNow } from '@/hooks/useNow';

/** A job is often closed after its planned end, or on the next day. */
const CREW_SYNC_AFTER_END_MS = 2 * DAY_MS;

function shouldSyncCrew({ job, assignment }: Booking, now: Date): boolean {
  const isRecent = now.getTime() - Date.parse(job.end) < CREW_SYNC_AFTER_END_MS;
  return isConfirmedTeamLead(assignment) && job.state !== 'cancelled' && isRecent;
}

function CrewSubscription({ job }: { job: Job }): null {
  useCrewLists(job);
  return null;
}

/** Runs for the whole session, and keeps on the phone what the screens need offline. */
export function BackgroundTasks(): ReactElement[] {
  useAbsences();
  useCalendarReconciliation();
  useOutboxToasts();
  useReminderScheduling();

  const now = useNow();
  return useLiveBookings()
    .bookings.filter((booking) => shouldSyncCrew(booking, now))
    .map(({ job }) => <CrewSubscription key={job.id} job={job} />);
}
