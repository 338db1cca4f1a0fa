import type { PushPlatform } from '@/domain/documents';
import type { PushData } from '@/domain/pushMessages';
import type { PushDelivery } from '@/functions/src/push/types';

export const PUSH_TEXT = { title: 'New invitation', body: 'Stage build, 10 June' };

export function buildPushDelivery(
  platform: PushPlatform,
  token: string,
  data: PushData = { kind: 'invitation', jobId: 'job1' },
): PushDelivery {
  return { platform, token, message: { ...PUSH_TEXT, data } };
}
