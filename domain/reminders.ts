import { type Booking, isActiveBooking } from './bookings';
import { addMilliseconds, HOUR_MS } from './instants';

const REMINDER_OFFSET_MS = HOUR_MS;
/** Two reminders each, plus the outbox reminder, stay within the 64 that iOS keeps. */
const MAX_JOB_COUNT = 31;

export type PlannedReminder =
  | { kind: 'jobReminder' | 'hoursReminder'; fireAt: string; booking: Booking }
  | { kind: 'outboxReminder'; fireAt: string };

interface ReminderInputs {
  /** Ordered by start. */
  bookings: Booking[];
  /** When the app went to the background, or null while it is in the foreground. */
  backgroundedAt: string | null;
  hasUnsentItems: boolean;
  now: Date;
}

export function planReminders(inputs: ReminderInputs): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];
  const earliestEnd = addMilliseconds(inputs.now.toISOString(), -REMINDER_OFFSET_MS);
  const bookings = inputs.bookings.filter(
    (booking) => isActiveBooking(booking) && booking.job.end > earliestEnd,
  );
  for (const booking of bookings.slice(0, MAX_JOB_COUNT)) {
    const { start, end } = booking.job;
    reminders.push({
      kind: 'jobReminder',
      fireAt: addMilliseconds(start, -REMINDER_OFFSET_MS),
      booking,
    });
    if (!booking.timeEntry) {
      reminders.push({
        kind: 'hoursReminder',
        fireAt: addMilliseconds(end, REMINDER_OFFSET_MS),
        booking,
      });
    }
  }
  if (inputs.backgroundedAt && inputs.hasUnsentItems) {
    const fireAt = addMilliseconds(inputs.backgroundedAt, REMINDER_OFFSET_MS);
    reminders.push({ kind: 'outboxReminder', fireAt });
  }
  return reminders.filter((reminder) => Date.parse(reminder.fireAt) > inputs.now.getTime());
}
