import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type LoadState, useLoadState } from './useLoadState';
import { useOverlayItems } from './useOutbox';
import { useSyncedList } from './useSyncedList';
import { useSession } from '@/contexts/SessionContext';
import type { Booking } from '@/domain/bookings';
import { buildCrew, type Crew } from '@/domain/crews';
import type { Assignment, Job, Signature, TimeEntry } from '@/domain/documents';
import { overlayJobRecords } from '@/domain/overlay';
import { defineCrewLists } from '@/services/lists/listDefinitions';
import type { SyncedList } from '@/services/lists/types';

interface SyncedCrewLists {
  assignments: SyncedList<Assignment>;
  timeEntries: SyncedList<TimeEntry>;
  signatures: SyncedList<Signature>;
}

/** The rules allow these lists only to the job's confirmed team leaders. */
export function useCrewLists({ id, end }: Job): SyncedCrewLists {
  const { scope } = useSession();
  const lists = useMemo(() => defineCrewLists(scope, id, end), [scope, id, end]);
  return {
    assignments: useSyncedList(lists.assignments),
    timeEntries: useSyncedList(lists.timeEntries),
    signatures: useSyncedList(lists.signatures),
  };
}

/** The leader's own row also shows the statuses that the server has not applied yet. */
function getOwnAssignment({ assignment, statusEvents }: Booking): Assignment {
  const lastEvent = statusEvents.find((event) => event.kind === assignment.state);
  return { ...assignment, lastStatusAt: lastEvent?.at ?? assignment.lastStatusAt };
}

export function useCrew(booking: Booking): { crew: Crew; loadState: LoadState } {
  const { language } = useTranslation().i18n;
  const { assignments, timeEntries, signatures } = useCrewLists(booking.job);
  const overlayItems = useOverlayItems();

  const crew = useMemo(() => {
    const otherAssignments = assignments.documents.filter(({ id }) => id !== booking.assignment.id);
    const records = {
      assignments: [getOwnAssignment(booking), ...otherAssignments],
      timeEntries: timeEntries.documents,
      signatures: signatures.documents,
      statusEvents: [],
    };
    return buildCrew(
      overlayJobRecords(records, overlayItems, booking.assignment.workerId),
      language,
    );
  }, [
    assignments.documents,
    timeEntries.documents,
    signatures.documents,
    overlayItems,
    booking,
    language,
  ]);

  return { crew, loadState: useLoadState([assignments, timeEntries, signatures]) };
}
