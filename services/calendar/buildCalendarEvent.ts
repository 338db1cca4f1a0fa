import type { CalendarEvent } from './types';
import { getFullAddress } from '@/domain/addresses';
import type { Booking } from '@/domain/bookings';

export function buildCalendarEvent({ job, timeZone }: Booking): CalendarEvent {
  return {
    title: job.title,
    location: getFullAddress(job),
    notes: [job.customerName, job.description, job.notes].filter(Boolean).join('\n\n'),
    start: job.start,
    end: job.end,
    timeZone,
  };
}
