import type { PushPlatform } from '@/domain/documents';
import type { PushMessage } from '@/domain/pushMessages';

export interface PushDelivery {
  token: string;
  platform: PushPlatform;
  message: PushMessage;
}

interface PushResult {
  /** Tokens that the platform reported as permanently unregistered. */
  unregisteredTokens: string[];
}

export interface PushSender {
  /** Logs failed deliveries and never rejects. */
  sendPushes: (deliveries: PushDelivery[]) => Promise<PushResult>;
}
