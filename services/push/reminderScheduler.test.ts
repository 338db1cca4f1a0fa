import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createReminderScheduler } from './reminderScheduler';
import type { Reminder } from './types';
import { addMilliseconds, HOUR_MS } from '@/domain/instants';
import { ANDROID_CHANNEL_ID } from '@/domain/pushMessages';
import {
  buildLocalization,
  buildNotificationRequest,
  buildPermissionResponse,
} from '@/tests/support/deviceBuilders';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/tests/support/expoNotificationsMock').expoNotificationsMock,
);

const NOW = '2027-05-10T08:00:00.000Z';

const notifications = jest.mocked(Notifications);
const requestsById = new Map<string, Notifications.NotificationRequest>();
const { replaceReminders } = createReminderScheduler(buildLocalization('en'), {
  getNow: () => new Date(NOW),
});

function buildReminder(id: string, delayMs = HOUR_MS): Reminder {
  return {
    id,
    title: 'Title',
    body: 'Body',
    data: { kind: 'jobReminder', jobId: 'job-1' },
    fireAt: addMilliseconds(NOW, delayMs),
  };
}

function listScheduledIds(): string[] {
  return [...requestsById.keys()];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  requestsById.clear();
  notifications.getPermissionsAsync.mockResolvedValue(buildPermissionResponse('granted'));
  notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...requestsById.values(),
  ]);
  notifications.scheduleNotificationAsync.mockImplementation(
    async ({ identifier = '', content }) => {
      requestsById.set(identifier, buildNotificationRequest(identifier, content));
      return identifier;
    },
  );
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    requestsById.delete(identifier);
  });
});

it('schedules a reminder with its text, tap data and date', async () => {
  const reminder = buildReminder('a');

  await replaceReminders([reminder]);

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    content: { title: 'Title', body: 'Body', data: reminder.data },
    trigger: { type: 'date', date: Date.parse(reminder.fireAt), channelId: ANDROID_CHANNEL_ID },
  });
});

it('creates the channel only on Android', async () => {
  await replaceReminders([buildReminder('a')]);

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
});

it('leaves an unchanged reminder scheduled', async () => {
  await replaceReminders([buildReminder('a')]);
  await replaceReminders([buildReminder('a')]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(listScheduledIds()).toEqual(['a']);
});

it.each<Partial<Reminder>>([
  { fireAt: '2027-05-11T08:00:00.000Z' },
  { title: 'New title' },
  { body: 'New body' },
  { data: { kind: 'jobReminder', jobId: 'job-2' } },
])('reschedules a reminder that changes to %j', async (change) => {
  await replaceReminders([buildReminder('a')]);
  await replaceReminders([{ ...buildReminder('a'), ...change }]);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(listScheduledIds()).toEqual(['a']);
});

it('keeps the soonest 64 reminders', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder(`reminder-${index}`, (index + 1) * HOUR_MS),
  );

  await replaceReminders([...reminders].reverse());

  expect(listScheduledIds()).toEqual(reminders.slice(0, 64).map((reminder) => reminder.id));
});

it('skips a reminder whose date has passed', async () => {
  await replaceReminders([buildReminder('a', -1)]);

  expect(listScheduledIds()).toEqual([]);
});

it('delays an imminent reminder to a date that iOS accepts', async () => {
  await replaceReminders([buildReminder('a', 300)]);

  const request = notifications.scheduleNotificationAsync.mock.lastCall?.[0];
  expect(request?.trigger).toMatchObject({ date: Date.parse(NOW) + 2_000 });
});

it('applies concurrent calls in order', async () => {
  await Promise.all([
    replaceReminders([buildReminder('a')]),
    replaceReminders([buildReminder('b')]),
  ]);

  expect(listScheduledIds()).toEqual(['b']);
});

it('schedules a failed reminder on the next call', async () => {
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));

  await expect(replaceReminders([buildReminder('a')])).rejects.toThrow('Scheduling failed');
  await replaceReminders([buildReminder('a')]);

  expect(listScheduledIds()).toEqual(['a']);
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    await replaceReminders([buildReminder('a')]);
    notifications.getPermissionsAsync.mockResolvedValue(buildPermissionResponse('denied'));
  });

  it('still cancels reminders', async () => {
    await replaceReminders([]);

    expect(listScheduledIds()).toEqual([]);
  });

  it('schedules new reminders only on Android', async () => {
    await replaceReminders([buildReminder('b')]);

    expect(listScheduledIds()).toEqual(Platform.select({ android: ['b'], ios: [] }));
  });
});
