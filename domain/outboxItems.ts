import * as v from 'valibot';
import { absenceSchema, statusEventSchema } from './documents';
import { freeTextSchema, idSchema, instantSchema, timeZoneSchema } from './primitives';
import { REFUSAL_REASONS } from './refusals';
import {
  answerInvitationRequestSchema,
  reportNoShowRequestSchema,
  requestAbsenceRequestSchema,
  saveSignatureRequestSchema,
  submitTimeEntryRequestSchema,
} from './requests';

/** Identifies an item's job on the Outbox screen, also after the worker lost access to the job. */
const jobSummarySchema = v.object({
  id: idSchema,
  title: v.string(),
  start: instantSchema,
  timeZone: timeZoneSchema,
});
export type JobSummary = v.InferOutput<typeof jobSummarySchema>;

const absenceSummarySchema = v.pick(absenceSchema, ['type', 'from', 'to']);

// Only `payload` is sent. The item's ID becomes the requestId or the document ID.
export const outboxActionSchema = v.variant('type', [
  v.object({
    type: v.literal('answer'),
    payload: v.omit(answerInvitationRequestSchema, ['requestId']),
    job: jobSummarySchema,
  }),
  v.object({
    type: v.literal('status'),
    payload: v.object({
      ...v.omit(statusEventSchema, ['id']).entries,
      note: v.nullish(freeTextSchema),
    }),
    job: jobSummarySchema,
  }),
  v.object({
    type: v.literal('timeEntry'),
    payload: v.omit(submitTimeEntryRequestSchema, ['requestId']),
    job: jobSummarySchema,
    /** Set when a team leader enters another member's hours. */
    memberName: v.optional(v.string()),
  }),
  v.object({
    type: v.literal('noShow'),
    payload: v.omit(reportNoShowRequestSchema, ['requestId']),
    job: jobSummarySchema,
    memberName: v.string(),
  }),
  v.object({
    type: v.literal('signature'),
    payload: v.omit(saveSignatureRequestSchema, ['requestId']),
    job: jobSummarySchema,
  }),
  v.object({
    type: v.literal('absence'),
    payload: v.omit(requestAbsenceRequestSchema, ['requestId']),
  }),
  v.object({
    type: v.literal('absenceCancellation'),
    payload: v.object({ absenceId: idSchema }),
    absence: absenceSummarySchema,
  }),
]);
export type OutboxAction = v.InferOutput<typeof outboxActionSchema>;

/** The `details` of a callable's refusal, or `rulesDenied` for a denied direct write. */
export const refusalSchema = v.object({
  // A reason added by a newer server is still a refusal.
  reason: v.pipe(
    v.string(),
    v.fallback(v.picklist([...REFUSAL_REASONS, 'rulesDenied']), 'invalidRequest'),
  ),
  // The Functions SDK encodes undefined as null, which must not invalidate the refusal.
  conflictingAbsence: v.fallback(v.optional(absenceSummarySchema), undefined),
});
export type Refusal = v.InferOutput<typeof refusalSchema>;

export const outboxItemSchema = v.intersect([
  outboxActionSchema,
  v.object({
    id: idSchema,
    attempts: v.number(),
    createdAt: instantSchema,
    refusal: v.optional(refusalSchema),
  }),
]);
export type OutboxItem = v.InferOutput<typeof outboxItemSchema>;
export type RefusedItem = OutboxItem & { refusal: Refusal };

/** The items whose effect the screens show on top of the server's documents. */
export interface OutboxOverlay {
  /** Acknowledged within the last few seconds, oldest first; snapshots may not show them yet. */
  sentItems: OutboxItem[];
  /** Not yet acknowledged, in sending order. */
  queuedItems: OutboxItem[];
}
