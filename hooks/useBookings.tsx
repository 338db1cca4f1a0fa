import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { type LoadState, useLoadState } from './useLoadState';
import { useOverlayItems, useRefusedItems } from './useOutbox';
import { useSyncedList } from './useSyncedList';
import { useAccount, useSession } from '@/contexts/SessionContext';
import { type Booking, buildBookings, compareBookingsByStart } from '@/domain/bookings';
import { getMinimumSyncTime, getMonthWindow } from '@/domain/jobWindows';
import { type BookingLists, defineMonthLists } from '@/services/lists/listDefinitions';

interface BookingsResult {
  /** Ordered by start. */
  bookings: Booking[];
  loadState: LoadState;
}

export interface JobReference {
  jobId: string;
  /** The job's `YYYY-MM` month, which is loaded when the job is older than the live window. */
  month?: string;
}

/** Lists that were last synced before `minimumSyncedAt` count as not loaded. */
function useBookingLists(lists: BookingLists | undefined, minimumSyncedAt = ''): BookingsResult {
  const { company } = useAccount();
  const jobs = useSyncedList(lists?.jobs);
  const assignments = useSyncedList(lists?.assignments);
  const statusEvents = useSyncedList(lists?.statusEvents);
  const timeEntries = useSyncedList(lists?.timeEntries);
  const overlayItems = useOverlayItems();
  const refusedItems = useRefusedItems();
  const { status, syncedAt } = useLoadState([jobs, assignments, statusEvents, timeEntries]);
  // With only some lists loaded, a job would wrongly show its hours as missing.
  const isLoaded = syncedAt !== null && syncedAt >= minimumSyncedAt;

  const bookings = useMemo(() => {
    if (!isLoaded) return [];
    return buildBookings({
      company,
      jobs: jobs.documents,
      assignments: assignments.documents,
      statusEvents: statusEvents.documents,
      timeEntries: timeEntries.documents,
      overlayItems,
      refusedItems,
    });
  }, [
    isLoaded,
    company,
    jobs.documents,
    assignments.documents,
    statusEvents.documents,
    timeEntries.documents,
    overlayItems,
    refusedItems,
  ]);

  return { bookings, loadState: { status, syncedAt: isLoaded ? syncedAt : null } };
}

const LiveBookingsContext = createContext<BookingsResult | null>(null);

/** Builds the live bookings once for all mounted screens. */
export function LiveBookingsProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <LiveBookingsContext value={useBookingLists(useSession().liveLists)}>
      {children}
    </LiveBookingsContext>
  );
}

/** The bookings whose job ended in the last 14 days or ends later. */
export function useLiveBookings(): BookingsResult {
  const liveBookings = use(LiveBookingsContext);
  if (!liveBookings) throw new Error('useLiveBookings was called outside LiveBookingsProvider');
  return liveBookings;
}

/** The live bookings plus those around `month`. `loadState` tells whether `month` is complete. */
export function useBookingsWithMonth(month: string | undefined): BookingsResult {
  const { scope, liveWindow } = useSession();
  const monthLists = useMemo(() => {
    const isCoveredByLiveLists = !month || getMonthWindow(month).from >= liveWindow.from;
    return isCoveredByLiveLists ? undefined : defineMonthLists(scope, month);
  }, [scope, liveWindow, month]);
  const live = useLiveBookings();
  const monthly = useBookingLists(monthLists, month && getMinimumSyncTime(month, liveWindow));

  const bookings = useMemo(() => {
    if (monthly.bookings.length === 0) return live.bookings;
    const liveJobIds = new Set(live.bookings.map(({ job }) => job.id));
    const olderBookings = monthly.bookings.filter(({ job }) => !liveJobIds.has(job.id));
    return [...olderBookings, ...live.bookings].sort(compareBookingsByStart);
  }, [live.bookings, monthly.bookings]);

  return { bookings, loadState: monthLists ? monthly.loadState : live.loadState };
}

export function useBooking({ jobId, month }: JobReference): {
  booking: Booking | undefined;
  loadState: LoadState;
} {
  const isLiveJob = useLiveBookings().bookings.some(({ job }) => job.id === jobId);
  const { bookings, loadState } = useBookingsWithMonth(isLiveJob ? undefined : month);
  return { booking: bookings.find(({ job }) => job.id === jobId), loadState };
}
