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

async function unregister(): Promise<void> {
  await Promise.all([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

/** The native module also emits the current token each time it is fetched. */
function onTokenChange(handler: (registration: PushRegistration) => void): Unsubscribe {
  const subscription = Notifications.addPushTokenListener((token) =>
    handler(createRegistration(token)),
  );
  return () => subscription.remove();
}

function onMessage(handler: (message: PushMessage) => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener((notification) => {
    const message = parseMessage(notification);
    if (message) handler(message);
  });
  return () => subscription.remove();
}

export function createPushGateway(localization: Localization): PushGateway {
  let hasPrompted = false;
  let lastOpenedDeliveryId: string | null = null;

  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  async function getPermission(): Promise<PermissionState> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
    }
    // Android 13+ reports `denied` with `canAskAgain` both before the first prompt and after one
    // refusal, so `status` cannot identify an undetermined permission.
    return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
  }

  async function promptIfUndetermined(): Promise<void> {
    if ((await getPermission()) !== 'undetermined') return;
    await Notifications.requestPermissionsAsync();
    hasPrompted = true;
  }

  async function register(): Promise<PushRegistration | null> {
    await ensureAndroidChannel(localization);
    await promptIfUndetermined();
    if ((await getPermission()) !== 'granted') return null;

    return createRegistration(await Notifications.getDevicePushTokenAsync());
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
