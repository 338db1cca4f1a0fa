import * as v from 'valibot';
import { idSchema } from './primitives';

export const ANDROID_CHANNEL_ID = 'jobs';

/** The tap data of a push or local reminder. Values are strings, as FCM requires. */
export const pushDataSchema = v.object({
  kind: v.picklist([
    'invitation',
    'change',
    'cancellation',
    'withdrawal',
    'absenceDecision',
    'correction',
    'noShow',
    'jobReminder',
    'hoursReminder',
    'outboxReminder',
  ]),
  jobId: v.optional(idSchema),
});
export type PushData = v.InferOutput<typeof pushDataSchema>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}
