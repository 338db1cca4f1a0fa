// Schemas of the Firestore documents. `id` is the document ID and is not a stored field.
// Optional fields accept null, which many dispatch tools write for "no value".
import * as v from 'valibot';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  timeZoneSchema,
  workedTimesSchema,
} from './primitives';

const optionalTextSchema = v.nullish(v.string());
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const companyDocumentEntries = { id: idSchema, companyId: idSchema };
const assignmentDocumentEntries = {
  ...companyDocumentEntries,
  assignmentId: idSchema,
  jobId: idSchema,
  workerId: idSchema,
};

/** The part of a company that is visible before sign-in. */
export const publicCompanySchema = v.object({
  id: idSchema,
  name: v.string(),
  logoUrl: optionalTextSchema,
});
export type PublicCompany = v.InferOutput<typeof publicCompanySchema>;

export const companySchema = v.object({
  ...publicCompanySchema.entries,
  code: v.string(),
  timeZone: timeZoneSchema,
  dispatchPhone: optionalTextSchema,
});
export type Company = v.InferOutput<typeof companySchema>;

const pushPlatformSchema = v.picklist(['ios', 'android']);
export type PushPlatform = v.InferOutput<typeof pushPlatformSchema>;

export const workerSchema = v.object({
  ...companyDocumentEntries,
  name: v.string(),
  email: v.string(),
  active: v.boolean(),
  pushToken: optionalTextSchema,
  pushPlatform: v.nullish(pushPlatformSchema),
  locale: optionalTextSchema,
});
export type Worker = v.InferOutput<typeof workerSchema>;

/** The fields whose edit by the dispatch tool raises `Job.version`. */
export const jobContentSchema = v.object({
  title: v.string(),
  customerName: v.string(),
  start: instantSchema,
  end: instantSchema,
  timeZone: v.nullish(timeZoneSchema),
  siteAddress: v.string(),
  siteCity: v.string(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  contactRole: optionalTextSchema,
  contactPhone: optionalTextSchema,
  requiredCount: countSchema,
  description: v.string(),
  notes: optionalTextSchema,
});
export type JobContent = v.InferOutput<typeof jobContentSchema>;

const fieldChangeSchema = v.object({
  eventId: v.string(),
  changedAt: instantSchema,
  version: countSchema,
  field: v.string(),
  previousValue: v.nullable(v.union([v.string(), v.number()])),
});
export type FieldChange = v.InferOutput<typeof fieldChangeSchema>;

export const jobSchema = v.object({
  ...companyDocumentEntries,
  ...jobContentSchema.entries,
  state: v.picklist(['open', 'filled', 'changed', 'cancelled', 'completed']),
  version: countSchema,
  updatedAt: v.nullish(instantSchema),
  workerIds: v.nullish(v.array(v.string()), () => []),
  fieldChanges: v.nullish(v.array(fieldChangeSchema), () => []),
});
export type Job = v.InferOutput<typeof jobSchema>;

/** In the order in which a worker sends them. */
export const PROGRESS_STATUSES = ['onTheWay', 'arrived', 'started', 'finished'] as const;
export type ProgressStatus = (typeof PROGRESS_STATUSES)[number];

export const assignmentSchema = v.object({
  ...companyDocumentEntries,
  jobId: idSchema,
  workerId: idSchema,
  isTeamLead: v.boolean(),
  answer: v.picklist(['pending', 'accepted', 'declined', 'withdrawn']),
  declineReason: optionalTextSchema,
  answeredAt: v.nullish(instantSchema),
  state: v.picklist(['invited', 'confirmed', ...PROGRESS_STATUSES, 'noShow']),
  lastStatusAt: v.nullish(instantSchema),
  // The next three are absent until the trigger has published the assignment.
  lastSeenVersion: v.nullish(countSchema),
  workerName: v.nullish(v.string(), ''),
  jobEnd: v.nullish(instantSchema),
});
export type Assignment = v.InferOutput<typeof assignmentSchema>;

export const statusEventSchema = v.object({
  ...assignmentDocumentEntries,
  kind: v.picklist([...PROGRESS_STATUSES, 'problem']),
  note: optionalTextSchema,
  at: instantSchema,
  createdBy: idSchema,
});
export type StatusEvent = v.InferOutput<typeof statusEventSchema>;

export const timeEntrySchema = v.object({
  ...assignmentDocumentEntries,
  ...workedTimesSchema.entries,
  netMinutes: countSchema,
  // The fourth state, draft, exists only on the phone.
  state: v.picklist(['submitted', 'corrected', 'locked']),
  editedBy: idSchema,
  editedByName: v.nullish(v.string(), ''),
  updatedAt: instantSchema,
  previousTimes: v.nullish(workedTimesSchema),
  signatureId: v.nullish(idSchema),
  invoicedAt: v.nullish(instantSchema),
});
export type TimeEntry = v.InferOutput<typeof timeEntrySchema>;

export const ABSENCE_TYPES = ['vacation', 'sick', 'other'] as const;

export const absenceSchema = v.object({
  ...companyDocumentEntries,
  workerId: idSchema,
  type: v.picklist(ABSENCE_TYPES),
  from: calendarDateSchema,
  to: calendarDateSchema,
  note: optionalTextSchema,
  state: v.picklist(['pending', 'approved', 'rejected', 'cancelled']),
});
export type Absence = v.InferOutput<typeof absenceSchema>;

const signedEntrySchema = v.object({ assignmentId: idSchema, ...workedTimesSchema.entries });
export type SignedEntry = v.InferOutput<typeof signedEntrySchema>;

export const signatureSchema = v.object({
  ...companyDocumentEntries,
  jobId: idSchema,
  signerName: v.string(),
  strokesSvg: v.string(),
  signedAt: instantSchema,
  capturedBy: idSchema,
  signedEntries: v.array(signedEntrySchema),
});
export type Signature = v.InferOutput<typeof signatureSchema>;

export const noShowReportSchema = v.object({
  ...assignmentDocumentEntries,
  comment: v.string(),
  reportedBy: idSchema,
  at: instantSchema,
});
export type NoShowReport = v.InferOutput<typeof noShowReportSchema>;
