// Request schemas of the callables, shared by the outbox and the functions.
// Optional fields accept null because the Functions SDK encodes undefined as null.
import * as v from 'valibot';
import { ABSENCE_TYPES } from './documents';
import {
  MAX_BREAK_COUNT,
  MAX_COMPANY_CODE_LENGTH,
  MAX_SIGNED_ENTRY_COUNT,
  MAX_SIGNER_NAME_LENGTH,
  MIN_SIGNER_NAME_LENGTH,
} from './limits';
import {
  calendarDateSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  timeSpanSchema,
  trimmedTextSchema,
} from './primitives';
import { isValidStrokesSvg } from './strokesSvg';

export const FUNCTIONS_REGION = 'europe-west1';

const requestIdSchema = v.pipe(v.string(), v.uuid());

const submittedTimesEntries = {
  assignmentId: idSchema,
  ...timeSpanSchema.entries,
  breaks: v.pipe(v.array(timeSpanSchema), v.maxLength(MAX_BREAK_COUNT)),
};

export const companyCodeSchema = v.pipe(
  trimmedTextSchema,
  v.toUpperCase(),
  v.nonEmpty(),
  v.maxLength(MAX_COMPANY_CODE_LENGTH),
);

export const signerNameSchema = v.pipe(
  trimmedTextSchema,
  v.minLength(MIN_SIGNER_NAME_LENGTH),
  v.maxLength(MAX_SIGNER_NAME_LENGTH),
);

export const getCompanyByCodeRequestSchema = v.object({ code: companyCodeSchema });

export const answerInvitationRequestSchema = v.object({
  requestId: requestIdSchema,
  assignmentId: idSchema,
  answer: v.picklist(['accepted', 'declined']),
  expectedJob: v.object({ ...timeSpanSchema.entries, siteAddress: v.string() }),
  declineReason: v.nullish(freeTextSchema),
});
export type AnswerInvitationRequest = v.InferOutput<typeof answerInvitationRequestSchema>;

export const submitTimeEntryRequestSchema = v.object({
  requestId: requestIdSchema,
  ...submittedTimesEntries,
});
export type SubmitTimeEntryRequest = v.InferOutput<typeof submitTimeEntryRequestSchema>;

export const requestAbsenceRequestSchema = v.object({
  requestId: requestIdSchema,
  type: v.picklist(ABSENCE_TYPES),
  from: calendarDateSchema,
  to: calendarDateSchema,
  note: v.nullish(freeTextSchema),
});
export type RequestAbsenceRequest = v.InferOutput<typeof requestAbsenceRequestSchema>;

export const reportNoShowRequestSchema = v.object({
  requestId: requestIdSchema,
  assignmentId: idSchema,
  comment: v.pipe(freeTextSchema, v.nonEmpty()),
  at: instantSchema,
});
export type ReportNoShowRequest = v.InferOutput<typeof reportNoShowRequestSchema>;

export const saveSignatureRequestSchema = v.object({
  requestId: requestIdSchema,
  jobId: idSchema,
  signerName: signerNameSchema,
  strokesSvg: v.pipe(v.string(), v.check(isValidStrokesSvg)),
  signedAt: instantSchema,
  signedEntries: v.pipe(
    v.array(v.object(submittedTimesEntries)),
    v.nonEmpty(),
    v.maxLength(MAX_SIGNED_ENTRY_COUNT),
    v.check(
      (entries) => new Set(entries.map((entry) => entry.assignmentId)).size === entries.length,
      'Expected each assignmentId at most once',
    ),
  ),
});
export type SaveSignatureRequest = v.InferOutput<typeof saveSignatureRequestSchema>;
