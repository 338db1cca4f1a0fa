import type { CalendarEvent, CalendarGateway } from '@/services/calendar/types';
import { createFakePermission, type FakePermission } from './fakePermission';

interface FakeCalendar extends CalendarGateway, FakePermission {
  eventsById: Map<string, CalendarEvent>;
  setWritable: (isWritable: boolean) => void;
}

export function createFakeCalendar(createId: () => string): FakeCalendar {
  const eventsById = new Map<string, CalendarEvent>();
  let hasWritableCalendar = true;

  return {
    ...createFakePermission(),
    eventsById,
    setWritable(isWritable) {
      hasWritableCalendar = isWritable;
    },
    hasEvent: (eventId) => Promise.resolve(eventsById.has(eventId)),
    createEvent(event) {
      if (!hasWritableCalendar) return Promise.resolve(null);
      const eventId = createId();
      eventsById.set(eventId, event);
      return Promise.resolve(eventId);
    },
    updateEvent(eventId, event) {
      eventsById.set(eventId, event);
      return Promise.resolve();
    },
    deleteEvent(eventId) {
      eventsById.delete(eventId);
      return Promise.resolve();
    },
  };
}
