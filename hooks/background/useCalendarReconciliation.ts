import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { isActiveBooking } from '@/domain/bookings';
import { useLiveBookings } from '@/hooks/useBookings';
import { usePreference } from '@/hooks/usePreference';
import { buildCalendarEvent } from '@/services/calendar/buildCalendarEvent';

/** Mirrors accepted jobs to the device calendar. */
export function useCalendarReconciliation(): void {
  const { clock } = useServices();
  const { calendarSync } = useSession();
  const { bookings, loadState } = useLiveBookings();
  const shouldAdd = usePreference('calendarSync').isEnabled;
  const isGranted = useStore(calendarSync.store, (state) => state.permission === 'granted');
  // A stored or partly loaded list could make a valid event look obsolete.
  const canReconcile = isGranted && loadState.status === 'live';

  useEffect(() => {
    if (!canReconcile) return;
    const now = clock.getNow().toISOString();
    const links = calendarSync.links.getState();
    const events = bookings
      .filter(isActiveBooking)
      // A job that was shortened into the past still has a future event, which must be updated.
      .filter(({ job }) => job.end > now || (links[job.id]?.event.end ?? job.end) > now)
      .map((booking) => [booking.job.id, buildCalendarEvent(booking)] as const);
    void calendarSync.reconcileEvents(new Map(events), shouldAdd);
  }, [canReconcile, bookings, shouldAdd, calendarSync, clock]);
}
