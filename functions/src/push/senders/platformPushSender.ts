import * as logger from 'firebase-functions/logger';
import type { PushDelivery, PushSender } from '../types';
import { sendApnsPushes } from './apnsSender';
import { APNS_PRIVATE_KEY, readApnsSettings } from './apnsSettings';
import { sendFcmPushes } from './fcmSender';

/** Every function that sends pushes must list these in its `secrets` option. */
export const PUSH_SECRETS = [APNS_PRIVATE_KEY];

async function sendIosPushes(deliveries: PushDelivery[]): Promise<string[]> {
  if (deliveries.length === 0) return [];

  const settings = readApnsSettings();
  if (!settings) {
    logger.warn(`Skipped ${deliveries.length} iOS deliveries: an APNS_* parameter is empty`);
    return [];
  }
  return sendApnsPushes(deliveries, settings);
}

/** Sends through the operating systems' own channels: FCM for Android, APNs for iOS. */
export function createPlatformPushSender(): PushSender {
  return {
    async sendPushes(deliveries) {
      const tokensByPlatform = await Promise.all([
        sendFcmPushes(deliveries.filter(({ platform }) => platform === 'android')),
        sendIosPushes(deliveries.filter(({ platform }) => platform === 'ios')),
      ]);
      return { unregisteredTokens: tokensByPlatform.flat() };
    },
  };
}
