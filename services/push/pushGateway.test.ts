import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushGateway } from './pushGateway';
import type { PushGateway } from './types';
import { ANDROID_CHANNEL_ID } from '@/domain/pushMessages';
import { getTranslations } from '@/locales';
import {
  buildLocalization,
  buildNotificationRequest,
  buildPermissionResponse,
} from '@/tests/support/deviceBuilders';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/tests/support/expoNotificationsMock').expoNotificationsMock,
);

const PUSH_DATA = { kind: 'invitation', jobId: 'job-1' };
const ANDROID_UNPROMPTED_RESPONSE = { ...buildPermissionResponse('denied'), canAskAgain: true };

const notifications = jest.mocked(Notifications);
const subscription = { remove: jest.fn() };
const handler = jest.fn();
let gateway: PushGateway;

function buildNotification(data: Record<string, unknown>, date = 1): Notifications.Notification {
  return { date, request: buildNotificationRequest('id', { title: 'Title', body: 'Body', data }) };
}

function buildTap(data: Record<string, unknown>, date = 1): Notifications.NotificationResponse {
  return {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: buildNotification(data, date),
  };
}

function emitToken(token: string): void {
  notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: token });
}

function emitNotification(data: Record<string, unknown>): void {
  notifications.addNotificationReceivedListener.mock.lastCall?.[0](buildNotification(data));
}

function emitTap(tap: Notifications.NotificationResponse): void {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](tap);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue(buildPermissionResponse('granted'));
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });
  notifications.addPushTokenListener.mockReturnValue(subscription);
  notifications.addNotificationReceivedListener.mockReturnValue(subscription);
  notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  gateway = createPushGateway(buildLocalization('de-DE'));
});

describe('getPermission', () => {
  it.each(['granted', 'denied', 'undetermined'] as const)('reports %s', async (state) => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermissionResponse(state));

    expect(await gateway.getPermission()).toBe(state);
  });

  it('reports undetermined on Android 13 before the first prompt', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(ANDROID_UNPROMPTED_RESPONSE);

    expect(await gateway.getPermission()).toBe('undetermined');
  });

  it('reports denied when the Android channel is switched off', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const channel = { importance: Notifications.AndroidImportance.NONE };
    notifications.getNotificationChannelAsync.mockResolvedValue(
      channel as Notifications.NotificationChannel,
    );

    expect(await gateway.getPermission()).toBe('denied');
  });
});

describe('register', () => {
  it('returns the device token and the platform', async () => {
    expect(await gateway.register()).toEqual({ token: 'token-1', platform: Platform.OS });
  });

  it('registers after the user allows the prompt', async () => {
    notifications.getPermissionsAsync.mockResolvedValueOnce(
      buildPermissionResponse('undetermined'),
    );

    expect(await gateway.register()).toMatchObject({ token: 'token-1' });
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('returns null without a prompt when the permission is denied', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermissionResponse('denied'));

    expect(await gateway.register()).toBeNull();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not repeat a refused prompt, although Android would allow it', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(ANDROID_UNPROMPTED_RESPONSE);

    await gateway.register();
    await gateway.register();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(await gateway.getPermission()).toBe('denied');
  });

  it("creates the Android channel in the phone's language before it prompts", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifications.getPermissionsAsync.mockResolvedValue(ANDROID_UNPROMPTED_RESPONSE);
    notifications.requestPermissionsAsync.mockRejectedValue(new Error('Prompt failed'));

    await expect(gateway.register()).rejects.toThrow('Prompt failed');

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(ANDROID_CHANNEL_ID, {
      name: getTranslations('de').notifications.channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  it('succeeds on a second call after the token request failed', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No connection'));

    await expect(gateway.register()).rejects.toThrow('No connection');
    expect(await gateway.register()).toMatchObject({ token: 'token-1' });
  });
});

describe('unregister', () => {
  it('deletes the device token', async () => {
    await gateway.unregister();

    expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it('dismisses delivered notifications even when deleting the token fails', async () => {
    notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('No connection'));

    await expect(gateway.unregister()).rejects.toThrow('No connection');
    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('onTokenChange', () => {
  it('reports a rotated token', () => {
    gateway.onTokenChange(handler);

    emitToken('token-2');

    expect(handler.mock.calls).toEqual([[{ token: 'token-2', platform: Platform.OS }]]);
  });
});

describe('in the foreground', () => {
  it('lets the system display the notification', async () => {
    const notificationHandler = notifications.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await notificationHandler?.handleNotification(buildNotification(PUSH_DATA));

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  it('reports the message', () => {
    gateway.onMessage(handler);

    emitNotification(PUSH_DATA);

    expect(handler).toHaveBeenCalledWith({ title: 'Title', body: 'Body', data: PUSH_DATA });
  });

  it('ignores a message of an unknown kind', () => {
    gateway.onMessage(handler);

    emitNotification({ kind: 'newsletter' });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('onOpen', () => {
  it("reports a tap without FCM's own data keys", () => {
    gateway.onOpen(handler);

    emitTap(buildTap({ ...PUSH_DATA, 'google.message_id': 'message-1' }));

    expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('reports and clears the tap that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildTap(PUSH_DATA));

    gateway.onOpen(handler);

    expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildTap(PUSH_DATA));
    gateway.onOpen(handler);

    emitTap(buildTap(PUSH_DATA));

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports each delivery of a reused identifier', () => {
    gateway.onOpen(handler);

    emitTap(buildTap({ kind: 'outboxReminder' }, 1));
    emitTap(buildTap({ kind: 'outboxReminder' }, 2));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('ignores a tap with an invalid jobId', () => {
    gateway.onOpen(handler);

    emitTap(buildTap({ kind: 'change', jobId: 'jobs/job-1' }));

    expect(handler).not.toHaveBeenCalled();
  });
});

it.each(['onTokenChange', 'onMessage', 'onOpen'] as const)('unsubscribes from %s', (method) => {
  const unsubscribe = gateway[method](handler);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
