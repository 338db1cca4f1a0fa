import * as Calendar from 'expo-calendar/legacy';
import * as v from 'valibot';
import type { CalendarEvent, CalendarGateway } from './types';
import { ensureWritableCalendar, type LocalCalendarOptions } from './writableCalendar';

// The codes of iOS and Android, in that order.
const eventNotFoundErrorSchema = v.object({
  code: v.picklist(['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND']),
});

/** Includes every field, because an update on iOS resets those that are omitted. */
function createEventDetails(event: CalendarEvent): Partial<Calendar.Event> {
  return {
    title: event.title,
    location: event.location,
    notes: event.notes,
    startDate: new Date(event.start),
    endDate: new Date(event.end),
    timeZone: event.timeZone,
    endTimeZone: event.timeZone,
    allDay: false,
    availability: Calendar.Availability.BUSY,
  };
}

async function hasEvent(eventId: string): Promise<boolean> {
  try {
    await Calendar.getEventAsync(eventId);
    return true;
  } catch (error) {
    // Treating any other failure as a missing event would lead the caller to add a duplicate.
    if (v.is(eventNotFoundErrorSchema, error)) return false;
    throw error;
  }
}

async function updateEvent(eventId: string, event: CalendarEvent): Promise<void> {
  // Both platforms delete the alarms that the user added unless the update repeats them.
  const { alarms } = await Calendar.getEventAsync(eventId);
  await Calendar.updateEventAsync(eventId, { ...createEventDetails(event), alarms: alarms ?? [] });
}

export function createCalendarGateway(localCalendarOptions: LocalCalendarOptions): CalendarGateway {
  async function createEvent(event: CalendarEvent): Promise<string | null> {
    const calendarId = await ensureWritableCalendar(localCalendarOptions);
    if (calendarId === null) return null;
    return Calendar.createEventAsync(calendarId, createEventDetails(event));
  }

  return {
    getPermission: async () => (await Calendar.getCalendarPermissionsAsync()).status,
    requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).status,
    hasEvent,
    createEvent,
    updateEvent,
    deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
  };
}
