import type { Reminder, ReminderScheduler } from '@/services/push/types';

interface FakeReminderScheduler extends ReminderScheduler {
  getReminders: () => Reminder[];
}

/** Records the reminders and never fires them. */
export function createFakeReminderScheduler(): FakeReminderScheduler {
  let scheduledReminders: Reminder[] = [];
  return {
    getReminders: () => scheduledReminders,
    replaceReminders(reminders) {
      scheduledReminders = reminders;
      return Promise.resolve();
    },
  };
}
