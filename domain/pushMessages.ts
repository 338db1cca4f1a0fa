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
  /** The job's `YYYY-MM` month. A correction can concern a job outside the app's live window. */
  month: v.optional(v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))),
});
export type PushData = v.InferOutput<typeof pushDataSchema>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}
