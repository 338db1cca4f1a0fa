import * as v from 'valibot';
import {
  absenceSchema,
  assignmentSchema,
  companySchema,
  jobSchema,
  noShowReportSchema,
  publicCompanySchema,
  signatureSchema,
  statusEventSchema,
  timeEntrySchema,
  workerSchema,
} from './documents';
import { listInvalidFields } from './primitives';
import {
  buildAbsence,
  buildAssignment,
  buildInstant,
  buildJob,
  buildSignatureSvg,
  buildStoredEntry,
  buildTimes,
} from '@/tests/support/domainBuilders';

const AT = buildInstant('08:20');
const BASE_FIELDS = { id: 'document1', companyId: 'company1' };
const ASSIGNMENT_FIELDS = {
  ...BASE_FIELDS,
  assignmentId: 'job1_member',
  jobId: 'job1',
  workerId: 'member',
};
const COMPANY = { id: 'company1', name: 'Harbour', code: 'HARBOUR', timeZone: 'Europe/Berlin' };
const WORKER = { ...BASE_FIELDS, name: 'Mia', email: 'mia@example.com', active: true };
const STATUS_EVENT = { ...ASSIGNMENT_FIELDS, kind: 'problem', at: AT, createdBy: 'member' };
const NO_SHOW_REPORT = { ...ASSIGNMENT_FIELDS, comment: 'Absent', at: AT, reportedBy: 'lead' };
const SIGNATURE = {
  ...BASE_FIELDS,
  jobId: 'job1',
  signerName: 'Cora',
  strokesSvg: buildSignatureSvg(),
  signedAt: AT,
  capturedBy: 'lead',
  signedEntries: [{ assignmentId: 'job1_member', ...buildTimes('08:00', '16:00') }],
};

describe.each<[string, v.GenericSchema, object, object]>([
  ['company', companySchema, COMPANY, { timeZone: 'Berlin' }],
  ['worker', workerSchema, WORKER, { active: 'true', pushPlatform: 'web' }],
  ['job', jobSchema, buildJob(), { start: '08:00', lat: 91, lng: -181, requiredCount: 1.5 }],
  ['assignment', assignmentSchema, buildAssignment(), { companyId: null, answer: 'maybe' }],
  ['status event', statusEventSchema, STATUS_EVENT, { kind: 'noShow' }],
  ['time entry', timeEntrySchema, buildStoredEntry(buildAssignment()), { state: 'draft' }],
  ['absence', absenceSchema, buildAbsence(), { type: 'holiday', from: AT }],
  ['signature', signatureSchema, SIGNATURE, { signedEntries: null }],
  ['no-show report', noShowReportSchema, NO_SHOW_REPORT, { comment: null }],
])('the %s schema', (_, schema, document, invalidFields) => {
  it('accepts a document and drops its unknown fields', () => {
    expect(v.parse(schema, { ...document, externalId: 7 })).toEqual(document);
  });

  it(`rejects ${JSON.stringify(invalidFields)}`, () => {
    const { issues = [] } = v.safeParse(schema, { ...document, ...invalidFields });

    expect(listInvalidFields(issues)).toBe(Object.keys(invalidFields).join(', '));
  });
});

it('exposes only the ID, name and logo of a company before sign-in', () => {
  const company = v.parse(publicCompanySchema, { ...COMPANY, logoUrl: null, dispatchPhone: '040' });

  expect(company).toEqual({ id: 'company1', name: 'Harbour', logoUrl: null });
});

it('defaults the server-written fields of a new job', () => {
  const job = v.parse(jobSchema, { ...buildJob(), workerIds: undefined, fieldChanges: null });

  expect(job).toMatchObject({ workerIds: [], fieldChanges: [] });
});

it('accepts null for the optional fields of a job', () => {
  const job = buildJob({ notes: null, contactRole: null, contactPhone: null, timeZone: null });

  expect(v.is(jobSchema, job)).toBe(true);
});

it('defaults the worker name of an unpublished assignment', () => {
  const assignment = v.parse(assignmentSchema, { ...buildAssignment(), workerName: undefined });

  expect(assignment.workerName).toBe('');
});
