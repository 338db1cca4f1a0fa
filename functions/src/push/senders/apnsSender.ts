import type { PushMessage } from '@/domain/pushMessages';
import {
  Notification,
  Provider,
  type ProviderOptions,
  type ResponseFailure,
} from '@parse/node-apn';
import * as logger from 'firebase-functions/logger';
import type { PushDelivery } from '../types';

const UNREGISTERED_TOKEN_STATUS = 410;

export interface ApnsSettings {
  bundleId: string;
  providerOptions: ProviderOptions;
}

function buildNotification({ title, body, data }: PushMessage, bundleId: string): Notification {
  const notification = new Notification();
  notification.topic = bundleId;
  notification.pushType = 'alert';
  notification.alert = { title, body };
  notification.sound = 'default';
  // expo-notifications reads a remote notification's data from the top-level `body` key.
  notification.payload = { body: data };
  return notification;
}

/** Resolves to the failed deliveries. */
async function sendNotifications(
  deliveries: PushDelivery[],
  { bundleId, providerOptions }: ApnsSettings,
): Promise<ResponseFailure[]> {
  // One connection per call: an idle function instance gets no CPU to keep a connection alive.
  const provider = new Provider(providerOptions);
  try {
    const responses = await Promise.all(
      deliveries.map(({ token, message }) =>
        provider.send(buildNotification(message, bundleId), token),
      ),
    );
    return responses.flatMap((response) => response.failed);
  } finally {
    await provider.shutdown();
  }
}

/** Resolves to the tokens that APNs reports as unregistered, and never rejects. */
export async function sendApnsPushes(
  deliveries: PushDelivery[],
  settings: ApnsSettings,
): Promise<string[]> {
  try {
    const failures = await sendNotifications(deliveries, settings);
    const reasons = failures.map(({ response, error }) => response?.reason ?? error?.message);
    if (reasons.length > 0) logger.warn('APNs deliveries failed', { reasons });

    return failures
      .filter((failure) => failure.status === UNREGISTERED_TOKEN_STATUS)
      .map((failure) => failure.device);
  } catch (error) {
    logger.error(`APNs batch of ${deliveries.length} deliveries failed`, error);
    return [];
  }
}
