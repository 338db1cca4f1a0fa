import type { PermissionState } from '@/services/device/types';

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  start: string;
  end: string;
  timeZone: string;
}

export interface CalendarGateway {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  hasEvent: (eventId: string) => Promise<boolean>;
  /** Resolves to the event ID, or to null when no writable calendar exists or can be created. */
  createEvent: (event: CalendarEvent) => Promise<string | null>;
  updateEvent: (eventId: string, event: CalendarEvent) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
}
