import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { ensureAndroidChannel, isAndroidChannelBlocked } from './androidChannel';
import type { PushGateway, PushRegistration } from './types';
import { pushDataSchema, type PushData, type PushMessage } from '@/domain/pushMessages';
import type { Localization, PermissionState, Unsubscribe } from '@/services/device/types';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no heads-up banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function createRegistration(token: Notifications.DevicePushToken): PushRegistration {
  return { token: String(token.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

/** Returns null for data that this version of the app does not know. */
function parseMessage(notification: Notifications.Notification): PushMessage | null {
  const { title, body, data } = notification.request.content;
  const result = v.safeParse(pushDataSchema, data);
  return result.success ? { title: title ?? '', body: body ?? '', data: result.output } : null;
}

export function createPushGateway(localization: Localization): PushGateway {
  let hasPrompted = false;
  let registeredToken: string | null = null;
  let lastOpenedDeliveryId: string | null = null;

  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  async function getPermission(): Promise<PermissionState> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) {
      return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
    }
    // Android 13+ reports `denied` with `canAskAgain` both before the first prompt and after one
    // refusal, so `status` cannot identify an undetermined permission.
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  async function register(): Promise<PushRegistration | null> {
    await ensureAndroidChannel(localization);
    if ((await getPermission()) === 'undetermined') {
      await Notifications.requestPermissionsAsync();
      hasPrompted = true;
    }
    if ((await getPermission()) !== 'granted') return null;

    const registration = createRegistration(await Notifications.getDevicePushTokenAsync());
    registeredToken = registration.token;
    return registration;
  }

  async function unregister(): Promise<void> {
    registeredToken = null;
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  }

  function onTokenChange(handler: (registration: PushRegistration) => void): Unsubscribe {
    const subscription = Notifications.addPushTokenListener((token) => {
      const registration = createRegistration(token);
      // The native module also emits the token that `register` has just fetched.
      if (registration.token !== registeredToken) handler(registration);
    });
    return () => subscription.remove();
  }

  function onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const message = parseMessage(notification);
      if (message) handler(message);
    });
    return () => subscription.remove();
  }

  function onOpen(handler: (data: PushData) => void): Unsubscribe {
    function reportTap({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();

      // The tap that launched the app can arrive as both the last response and an event.
      // Reminders reuse their identifiers, so the delivery date is part of the comparison.
      const deliveryId = `${notification.request.identifier}@${notification.date}`;
      if (deliveryId === lastOpenedDeliveryId) return;
      lastOpenedDeliveryId = deliveryId;

      const message = parseMessage(notification);
      if (message) handler(message.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  }

  return { getPermission, register, unregister, onTokenChange, onMessage, onOpen };
}
