// Factories and readers for the emulators' main project, where the triggers run. Test files run in
// parallel, so each test creates its own company and no test clears the data.
import { randomUUID } from 'node:crypto';
import { JOB_CONTENT } from './sampleData';
import {
  type AssignmentFields,
  readAssignment,
  waitUntilPublished,
  writeAssignment,
} from '@/dev/dispatcher/assignments';
import { createCompany } from '@/dev/dispatcher/companies';
import { connectDispatcher } from '@/dev/dispatcher/connection';
import { readDocument, readDocuments } from '@/dev/dispatcher/documents';
import { createJob, readJob } from '@/dev/dispatcher/jobs';
import { createWorker } from '@/dev/dispatcher/workers';
import { FAKE_PUSH_COLLECTION } from '@/dev/emulatorSettings';
import {
  type Absence,
  absenceSchema,
  type Assignment,
  type Company,
  type Job,
  type JobContent,
  type NoShowReport,
  noShowReportSchema,
  type Signature,
  signatureSchema,
  type StatusEvent,
  statusEventSchema,
  type TimeEntry,
  timeEntrySchema,
  type Worker,
  workerSchema,
} from '@/domain/documents';
import {
  addMilliseconds,
  compareIsoStrings,
  DAY_MS,
  HOUR_MS,
  truncateToMinute,
} from '@/domain/instants';
import type { WorkedTimes } from '@/domain/primitives';
import type { PushMessage } from '@/domain/pushMessages';
import { buildTimeEntry } from '@/domain/timeEntries';
import { queryByJob, queryByWorker, queryStatusEvents } from '@/functions/src/firestore/queries';
import { parseDocument } from '@/functions/src/firestore/snapshots';

export const dispatcher = connectDispatcher();
const { firestore } = dispatcher;

export type TestWorker = Worker & { password: string };

export function createTestCompany(fields: Partial<Omit<Company, 'id'>> = {}): Promise<Company> {
  const code = `TEST${randomUUID().slice(0, 8)}`;
  return createCompany(dispatcher, {
    name: 'Test Staffing',
    code,
    timeZone: 'Europe/Berlin',
    ...fields,
  });
}

export async function createTestWorker(
  company: Company,
  { name = 'Ada Lindner', email = `${randomUUID()}@test.example`, password = 'test-password' } = {},
): Promise<TestWorker> {
  return { ...(await createWorker(dispatcher, company, { name, email, password })), password };
}

/** By default the job starts in two days and lasts eight hours. */
export function createTestJob(company: Company, content: Partial<JobContent> = {}): Promise<Job> {
  const start = content.start ?? truncateToMinute(new Date(Date.now() + 2 * DAY_MS).toISOString());
  const end = content.end ?? addMilliseconds(start, 8 * HOUR_MS);
  return createJob(dispatcher, company, { ...JOB_CONTENT, ...content, start, end });
}

/** By default a pending invitation. Resolves once the trigger has published it. */
export async function createTestAssignment(
  job: Job,
  worker: Worker,
  fields: AssignmentFields = {},
): Promise<Assignment> {
  return waitUntilPublished(dispatcher, await writeAssignment(dispatcher, job, worker.id, fields));
}

/** By default an entry that the worker submitted. */
export async function createTestTimeEntry(
  assignment: Assignment,
  times: WorkedTimes,
  overrides: Partial<TimeEntry> = {},
): Promise<TimeEntry> {
  const target = { member: assignment, editor: assignment, existingEntry: undefined };
  const { id, ...fields } = {
    ...buildTimeEntry(target, times, new Date().toISOString()),
    ...overrides,
  };
  await firestore.doc(`timeEntries/${id}`).set(fields);
  return { id, ...fields };
}

/** By default a pending vacation. */
export async function createTestAbsence(
  worker: Worker,
  fields: Pick<Absence, 'from' | 'to'> & Partial<Pick<Absence, 'type' | 'state' | 'note'>>,
): Promise<Absence> {
  const absence = {
    companyId: worker.companyId,
    workerId: worker.id,
    type: 'vacation',
    state: 'pending',
    ...fields,
  } as const;
  const { id } = await firestore.collection('absences').add(absence);
  return { id, ...absence };
}

export function readStoredWorker(worker: Worker): Promise<Worker> {
  return readDocument(dispatcher, 'workers', workerSchema, worker.id);
}

export function readStoredJob(job: Job): Promise<Job> {
  return readJob(dispatcher, job.id);
}

export function readStoredAssignment(assignment: Assignment): Promise<Assignment> {
  return readAssignment(dispatcher, assignment.id);
}

export async function readStoredTimeEntry(assignment: Assignment): Promise<TimeEntry | undefined> {
  return parseDocument(timeEntrySchema, await firestore.doc(`timeEntries/${assignment.id}`).get());
}

/** Ordered by tap time. */
export async function readStoredStatusEvents(assignment: Assignment): Promise<StatusEvent[]> {
  const events = await readDocuments(queryStatusEvents(firestore, assignment), statusEventSchema);
  return events.sort((first, second) => compareIsoStrings(first.at, second.at));
}

export function readStoredAbsences(worker: Worker): Promise<Absence[]> {
  return readDocuments(queryByWorker(firestore, 'absences', worker), absenceSchema);
}

export function readStoredSignatures(job: Job): Promise<Signature[]> {
  return readDocuments(queryByJob(firestore, 'signatures', job), signatureSchema);
}

export function readStoredNoShowReports(job: Job): Promise<NoShowReport[]> {
  return readDocuments(queryByJob(firestore, 'noShowReports', job), noShowReportSchema);
}

/** The messages that the fake sender delivered to `token`, in no particular order. */
export async function readSentPushes(token: string): Promise<PushMessage[]> {
  const { docs } = await firestore
    .collection(FAKE_PUSH_COLLECTION)
    .where('token', '==', token)
    .get();
  return docs.map((snapshot) => snapshot.get('message'));
}
