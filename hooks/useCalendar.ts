import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePreference } from './usePreference';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Booking } from '@/domain/bookings';
import { buildCalendarEvent } from '@/services/calendar/buildCalendarEvent';
import type { CalendarResult } from '@/services/calendar/calendarSync';

interface CalendarSetting {
  isEnabled: boolean;
  problem: Exclude<CalendarResult, 'synced'> | null;
  setEnabled: (isEnabled: boolean) => void;
}

export function useCalendarSetting(): CalendarSetting {
  const { calendarSync } = useSession();
  const { permission, lastResult } = useStore(calendarSync.store);
  const preference = usePreference('calendarSync');

  function getProblem(): CalendarSetting['problem'] {
    if (permission === 'denied') return 'denied';
    return lastResult === 'noCalendar' || lastResult === 'failed' ? lastResult : null;
  }

  return {
    isEnabled: preference.isEnabled && permission === 'granted',
    problem: getProblem(),
    setEnabled(isEnabled) {
      preference.setEnabled(isEnabled);
      if (isEnabled) void calendarSync.requestPermission();
    },
  };
}

interface CalendarEntry {
  isInCalendar: boolean;
  isAdding: boolean;
  addToCalendar: () => void;
}

export function useCalendarEntry(booking: Booking): CalendarEntry {
  const { t } = useTranslation();
  const { calendarSync } = useSession();
  const showToast = useShowToast();
  const isInCalendar = useStore(calendarSync.links, (links) => booking.job.id in links);

  const { isPending, mutate } = useMutation({
    async mutationFn() {
      await calendarSync.requestPermission();
      return calendarSync.addEvent(booking.job.id, buildCalendarEvent(booking));
    },
    onSuccess(result) {
      showToast({
        kind: result === 'synced' ? 'success' : 'error',
        text: t(`calendar.results.${result}`),
      });
    },
  });
  return { isInCalendar, isAdding: isPending, addToCalendar: () => mutate() };
}
