import { ANDROID_CHANNEL_ID } from '@/domain/pushMessages';
import { getMessaging, type TokenMessage } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';
import type { PushDelivery } from '../types';

const MAX_BATCH_SIZE = 500;
const UNREGISTERED_TOKEN_CODE = 'messaging/registration-token-not-registered';

function buildFcmMessage({ token, message }: PushDelivery): TokenMessage {
  const { kind, jobId } = message.data;
  return {
    token,
    notification: { title: message.title, body: message.body },
    // firebase-admin rejects a data value that is undefined.
    data: jobId === undefined ? { kind } : { kind, jobId },
    android: { priority: 'high', notification: { channelId: ANDROID_CHANNEL_ID } },
  };
}

async function sendBatch(deliveries: PushDelivery[]): Promise<string[]> {
  try {
    const { responses } = await getMessaging().sendEach(deliveries.map(buildFcmMessage));
    const errorCodes = responses.flatMap(({ error }) => (error ? [error.code] : []));
    if (errorCodes.length > 0) logger.warn('FCM deliveries failed', { errorCodes });

    return deliveries
      .filter((_, index) => responses[index]?.error?.code === UNREGISTERED_TOKEN_CODE)
      .map((delivery) => delivery.token);
  } catch (error) {
    logger.error(`FCM batch of ${deliveries.length} deliveries failed`, error);
    return [];
  }
}

/**
 * Authenticates as the function's service account. Resolves to the tokens that FCM reports as
 * unregistered, and never rejects.
 */
export async function sendFcmPushes(deliveries: PushDelivery[]): Promise<string[]> {
  const unregisteredTokens: string[] = [];
  for (let offset = 0; offset < deliveries.length; offset += MAX_BATCH_SIZE) {
    const batch = deliveries.slice(offset, offset + MAX_BATCH_SIZE);
    unregisteredTokens.push(...(await sendBatch(batch)));
  }
  return unregisteredTokens;
}
