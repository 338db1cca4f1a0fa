import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ensureAndroidChannel } from './androidChannel';
import type { Reminder, ReminderScheduler } from './types';
import { ANDROID_CHANNEL_ID } from '@/domain/pushMessages';
import { createSerialRunner } from '@/services/async/serialRunner';
import type { Clock, Localization } from '@/services/device/types';

// The limit of iOS. Applying it on Android too keeps the app below the system's alarm limit.
const MAX_SCHEDULED_REMINDERS = 64;
// iOS truncates the date to whole seconds and rejects one that is not in the future.
const MIN_LEAD_TIME_MS = 2_000;

function selectSoonestReminders(reminders: Reminder[], now: Date): Reminder[] {
  return reminders
    .filter((reminder) => Date.parse(reminder.fireAt) > now.getTime())
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

function matchesReminder(request: Notifications.NotificationRequest, reminder: Reminder): boolean {
  const { title, body, data } = request.content;
  return (
    request.identifier === reminder.id &&
    title === reminder.title &&
    body === reminder.body &&
    data?.fireAt === reminder.fireAt &&
    data.kind === reminder.data.kind &&
    data.jobId === reminder.data.jobId
  );
}

/** Android keeps reminders without the permission and shows them once it is granted. */
async function canScheduleReminders(): Promise<boolean> {
  return Platform.OS === 'android' || (await Notifications.getPermissionsAsync()).granted;
}

async function scheduleReminder(reminder: Reminder, now: Date): Promise<void> {
  const { id, title, body, data, fireAt } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reads a date trigger back as a relative interval, so `fireAt` is kept in the data.
    content: { title, body, sound: true, data: { ...data, fireAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(Date.parse(fireAt), now.getTime() + MIN_LEAD_TIME_MS),
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export function createReminderScheduler(
  localization: Localization,
  clock: Clock,
): ReminderScheduler {
  const runSerially = createSerialRunner();

  async function applyReminders(allReminders: Reminder[]): Promise<void> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const reminders = selectSoonestReminders(allReminders, clock.getNow());

    const staleRequests = requests.filter(
      (request) => !reminders.some((reminder) => matchesReminder(request, reminder)),
    );
    for (const request of staleRequests) {
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
    }

    const missingReminders = reminders.filter(
      (reminder) => !requests.some((request) => matchesReminder(request, reminder)),
    );
    if (missingReminders.length === 0 || !(await canScheduleReminders())) return;

    await ensureAndroidChannel(localization);
    for (const reminder of missingReminders) {
      await scheduleReminder(reminder, clock.getNow());
    }
  }

  return { replaceReminders: (reminders) => runSerially(() => applyReminders(reminders)) };
}
