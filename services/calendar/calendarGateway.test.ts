import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createCalendarGateway } from './calendarGateway';
import type { CalendarEvent } from './types';
import { buildPermissionResponse } from '@/tests/support/deviceBuilders';

jest.mock('expo-calendar/legacy');

const EVENT: CalendarEvent = {
  title: 'Gala dinner',
  location: 'Hafenstraße 1, Hamburg',
  notes: 'Black shirt',
  start: '2027-07-10T16:00:00.000Z',
  end: '2027-07-10T22:00:00.000Z',
  timeZone: 'Europe/Berlin',
};
const EXPECTED_DETAILS = {
  title: EVENT.title,
  location: EVENT.location,
  notes: EVENT.notes,
  startDate: new Date(EVENT.start),
  endDate: new Date(EVENT.end),
  timeZone: 'Europe/Berlin',
  endTimeZone: 'Europe/Berlin',
  allDay: false,
  availability: 'busy',
};

const calendar = jest.mocked(Calendar);
const gateway = createCalendarGateway({ title: 'Staff Dispatch', color: 'blue' });

function buildCalendar(id: string, overrides?: Partial<Calendar.Calendar>): Calendar.Calendar {
  return {
    id,
    title: id,
    color: 'red',
    source: { name: 'Account', type: 'caldav' },
    allowsModifications: true,
    allowedAvailabilities: [],
    ...overrides,
  };
}

function stubStoredEvent(fields: Partial<Calendar.Event>): void {
  calendar.getEventAsync.mockResolvedValue(fields as Calendar.Event);
}

beforeEach(() => {
  jest.resetAllMocks();
  calendar.getCalendarsAsync.mockResolvedValue([buildCalendar('personal')]);
  calendar.getDefaultCalendarAsync.mockRejectedValue(new Error('No default calendar'));
  calendar.getSourcesAsync.mockResolvedValue([{ id: 'source-1', name: 'Phone', type: 'local' }]);
  calendar.createCalendarAsync.mockResolvedValue('created');
  calendar.createEventAsync.mockResolvedValue('event-1');
  stubStoredEvent({ id: 'event-1' });
});

describe('permission', () => {
  it.each(['granted', 'denied', 'undetermined'] as const)('reads %s', async (state) => {
    calendar.getCalendarPermissionsAsync.mockResolvedValue(buildPermissionResponse(state));

    expect(await gateway.getPermission()).toBe(state);
  });

  it.each(['granted', 'denied'] as const)('returns %s from the prompt', async (state) => {
    calendar.requestCalendarPermissionsAsync.mockResolvedValue(buildPermissionResponse(state));

    expect(await gateway.requestPermission()).toBe(state);
  });
});

describe('createEvent', () => {
  it("saves the event in the job's time zone and returns its ID", async () => {
    expect(await gateway.createEvent(EVENT)).toBe('event-1');
    expect(calendar.createEventAsync).toHaveBeenCalledWith('personal', EXPECTED_DETAILS);
  });

  it('lists only event calendars, which needs no reminders permission', async () => {
    await gateway.createEvent(EVENT);

    expect(calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('prefers the default calendar on iOS and the primary one on Android', async () => {
    calendar.getDefaultCalendarAsync.mockResolvedValue(buildCalendar('default'));
    calendar.getCalendarsAsync.mockResolvedValue([
      buildCalendar('family'),
      buildCalendar('default'),
      buildCalendar('primary', { isPrimary: true }),
    ]);

    await gateway.createEvent(EVENT);

    const expectedId = Platform.select({ ios: 'default', android: 'primary' });
    expect(calendar.createEventAsync).toHaveBeenCalledWith(expectedId, EXPECTED_DETAILS);
  });

  it('creates a local calendar when the others are read-only or hidden', async () => {
    calendar.getCalendarsAsync.mockResolvedValue([
      buildCalendar('holidays', { allowsModifications: false }),
      buildCalendar('hidden', { isVisible: false }),
    ]);

    await gateway.createEvent(EVENT);

    const expectedSource =
      Platform.OS === 'ios' ? { sourceId: 'source-1' } : { source: { isLocalAccount: true } };
    expect(calendar.createCalendarAsync.mock.lastCall?.[0]).toMatchObject(expectedSource);
    expect(calendar.createEventAsync).toHaveBeenCalledWith('created', EXPECTED_DETAILS);
  });

  it('returns null when no calendar exists or can be created', async () => {
    calendar.getCalendarsAsync.mockResolvedValue([]);
    calendar.createCalendarAsync.mockRejectedValue(new Error('Source is read-only'));

    expect(await gateway.createEvent(EVENT)).toBeNull();
  });

  it('rejects without the permission', async () => {
    calendar.getCalendarsAsync.mockRejectedValue(new Error('Missing permission'));

    await expect(gateway.createEvent(EVENT)).rejects.toThrow('Missing permission');
  });
});

describe('hasEvent', () => {
  it('finds a stored event', async () => {
    expect(await gateway.hasEvent('event-1')).toBe(true);
  });

  it('returns false for an event that the user deleted', async () => {
    const code = Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' });
    calendar.getEventAsync.mockRejectedValue(Object.assign(new Error('Not found'), { code }));

    expect(await gateway.hasEvent('event-1')).toBe(false);
  });

  it('rejects on any other failure', async () => {
    calendar.getEventAsync.mockRejectedValue(new Error('Missing permission'));

    await expect(gateway.hasEvent('event-1')).rejects.toThrow('Missing permission');
  });
});

describe('updateEvent', () => {
  it('sends every field', async () => {
    await gateway.updateEvent('event-1', EVENT);

    expect(calendar.updateEventAsync.mock.lastCall).toMatchObject(['event-1', EXPECTED_DETAILS]);
  });

  it('keeps the alarms that the user added', async () => {
    const alarms = [{ relativeOffset: -90 }];
    stubStoredEvent({ alarms });

    await gateway.updateEvent('event-1', EVENT);

    expect(calendar.updateEventAsync.mock.lastCall).toMatchObject(['event-1', { alarms }]);
  });
});

it('deletes an event by its ID', async () => {
  await gateway.deleteEvent('event-1');

  expect(calendar.deleteEventAsync).toHaveBeenCalledWith('event-1');
});
