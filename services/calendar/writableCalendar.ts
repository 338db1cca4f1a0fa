import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** The appearance of the calendar that is created when the phone has no writable one. */
export interface LocalCalendarOptions {
  title: string;
  color: string;
}

function isWritable(calendar: Calendar.Calendar): boolean {
  // Only Android sets `isVisible`. The user would never see an event in a hidden calendar.
  return calendar.allowsModifications && calendar.isVisible !== false;
}

async function findDefaultCalendar(
  calendars: Calendar.Calendar[],
): Promise<Calendar.Calendar | undefined> {
  if (Platform.OS === 'android') return calendars.find((calendar) => calendar.isPrimary);

  // The call rejects when iOS has no default calendar.
  const defaultCalendar = await Calendar.getDefaultCalendarAsync().catch(() => null);
  return calendars.find((calendar) => calendar.id === defaultCalendar?.id);
}

async function createLocalCalendar({ title, color }: LocalCalendarOptions): Promise<string> {
  if (Platform.OS === 'android') {
    return Calendar.createCalendarAsync({
      title,
      color,
      name: title,
      ownerAccount: title,
      source: { name: title, type: Calendar.SourceType.LOCAL, isLocalAccount: true },
      accessLevel: Calendar.CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    });
  }

  const sources = await Calendar.getSourcesAsync();
  return Calendar.createCalendarAsync({
    title,
    color,
    entityType: Calendar.EntityTypes.EVENT,
    sourceId: sources.find((source) => source.type === 'local')?.id,
  });
}

/** Resolves to the calendar's ID, or to null when none exists and the system refuses a new one. */
export async function ensureWritableCalendar(
  options: LocalCalendarOptions,
): Promise<string | null> {
  // Without the entity type, iOS also requires the reminders permission.
  const allCalendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = allCalendars.filter(isWritable);
  const calendar = (await findDefaultCalendar(writableCalendars)) ?? writableCalendars[0];
  if (calendar) return calendar.id;

  return createLocalCalendar(options).catch(() => null);
}
