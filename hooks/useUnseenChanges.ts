import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Booking } from '@/domain/bookings';
import { getUnseenChanges, type UnseenChange } from '@/domain/jobChanges';
import { saveLastSeenVersion } from '@/services/firebase/saveLastSeenVersion';

/** Marks the job as seen while `isVisible`, and keeps returning what was unseen until unmounted. */
export function useUnseenChanges({ job, assignment }: Booking, isVisible: boolean): UnseenChange[] {
  const services = useServices();
  const { lists, liveLists } = useSession();
  const lastSeenVersion = assignment.lastSeenVersion ?? job.version;
  const [versionSeenBeforeVisit] = useState(lastSeenVersion);
  const shouldMarkSeen = isVisible && lastSeenVersion < job.version;

  useEffect(() => {
    if (!shouldMarkSeen) return;
    saveLastSeenVersion(assignment.id, job.version, services);
    // Offline, no snapshot follows the write.
    const seenAssignments = lists
      .getDocuments(liveLists.assignments)
      .filter(({ id }) => id === assignment.id)
      .map((storedAssignment) => ({ ...storedAssignment, lastSeenVersion: job.version }));
    lists.putDocuments(liveLists.assignments, seenAssignments);
  }, [shouldMarkSeen, assignment.id, job.version, lists, liveLists, services]);

  return getUnseenChanges(job, versionSeenBeforeVisit);
}
