// The steps from which the demo is composed. Hours and signatures pass through the real callable
// handlers with a backdated clock, so they have the same form as in production.
import { randomUUID } from 'node:crypto';
import { getAssignmentId } from '@/domain/assignments';
import type { Company, Job, JobContent, ProgressStatus, Worker } from '@/domain/documents';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type TimeSpan,
  toInstant,
} from '@/domain/instants';
import type { WorkedTimes } from '@/domain/primitives';
import { buildStrokesSvg } from '@/domain/strokesSvg';
import type { CallableHandler } from '@/functions/src/callables/calls';
import { saveSignature } from '@/functions/src/callables/saveSignature';
import { submitTimeEntry } from '@/functions/src/callables/submitTimeEntry';
import { publishAssignment } from '@/functions/src/triggers/publication';
import { DateTime } from 'luxon';
import { type AssignmentFields, writeAssignment } from '../dispatcher/assignments';
import type { Dispatcher } from '../dispatcher/connection';
import { createJob } from '../dispatcher/jobs';
import { createFakePushSender } from '../fakes/fakePushSender';
import type { DemoSite } from './demoSites';
import type { DemoWorkers } from './demoWorkers';

const SIGNATURE_SVG = buildStrokesSvg({
  paths: [
    'M40 50 C70 20 80 40 66 100 C58 134 30 130 44 104 C54 88 80 78 100 72',
    'M104 36 L94 108 M134 32 L124 106 M92 74 L140 66',
    'M164 80 C140 76 138 110 160 92 C164 112 178 98 184 80 C188 112 204 104 210 82 C216 112 240 98 284 70',
  ],
  width: 320,
  height: 160,
  strokeColor: '#111827',
  strokeWidth: 3,
});

export interface SeedContext {
  dispatcher: Dispatcher;
  company: Company;
  workers: DemoWorkers;
  now: Date;
}

export interface Shift {
  /** Days from today, in the company's zone. */
  dayOffset: number;
  startHour: number;
  durationHours: number;
}

export function getToday({ now, company }: SeedContext): DateTime {
  return DateTime.fromJSDate(now, { zone: company.timeZone }).startOf('day');
}

export function getShiftSpan(context: SeedContext, shift: Shift): TimeSpan {
  const start = getToday(context).plus({ days: shift.dayOffset }).set({ hour: shift.startHour });
  return { start: toInstant(start), end: toInstant(start.plus({ hours: shift.durationHours })) };
}

export function seedJob(
  { dispatcher, company }: SeedContext,
  site: DemoSite,
  content: Omit<JobContent, keyof DemoSite>,
): Promise<Job> {
  return createJob(dispatcher, company, { ...site, ...content });
}

export async function seedAnswer(
  { dispatcher, now }: SeedContext,
  job: Job,
  worker: Worker,
  fields: AssignmentFields = {},
): Promise<void> {
  const answeredAt = new Date(
    Math.min(Date.parse(job.start), now.getTime()) - 2 * DAY_MS,
  ).toISOString();
  await writeAssignment(dispatcher, job, worker.id, { answer: 'accepted', answeredAt, ...fields });
  // Later steps need the published fields, so they are written without waiting for the trigger.
  await publishAssignment(dispatcher.firestore, { jobId: job.id, workerId: worker.id });
}

/** `minuteOffsets` holds each status's time in minutes from the job's start. */
export async function seedStatuses(
  { dispatcher }: SeedContext,
  job: Job,
  worker: Worker,
  minuteOffsets: Partial<Record<ProgressStatus, number>>,
): Promise<void> {
  for (const [kind, minuteOffset] of Object.entries(minuteOffsets)) {
    await dispatcher.firestore.doc(`statusEvents/${randomUUID()}`).create({
      companyId: job.companyId,
      assignmentId: getAssignmentId(job.id, worker.id),
      jobId: job.id,
      workerId: worker.id,
      kind,
      at: addMilliseconds(job.start, minuteOffset * MINUTE_MS),
      createdBy: worker.id,
    });
  }
}

/** The planned span, with a 30-minute break after three hours. */
function getPlannedEntry(job: Job, worker: Worker): WorkedTimes & { assignmentId: string } {
  const breakStart = addMilliseconds(job.start, 3 * HOUR_MS);
  return {
    assignmentId: getAssignmentId(job.id, worker.id),
    start: job.start,
    end: job.end,
    breaks: [{ start: breakStart, end: addMilliseconds(breakStart, 30 * MINUTE_MS) }],
  };
}

async function callAtJobEnd(
  { dispatcher: { firestore } }: SeedContext,
  handler: CallableHandler,
  { job, caller, request }: { job: Job; caller: Worker; request: object },
): Promise<void> {
  await handler(
    { firestore, pushSender: createFakePushSender(firestore), getNow: () => new Date(job.end) },
    { auth: { uid: caller.id }, data: { requestId: randomUUID(), ...request } },
  );
}

export function seedHours(
  context: SeedContext,
  job: Job,
  worker: Worker,
  { editor = worker, lateMinutes = 0 } = {},
): Promise<void> {
  const start = addMilliseconds(job.start, lateMinutes * MINUTE_MS);
  const request = { ...getPlannedEntry(job, worker), start };
  return callAtJobEnd(context, submitTimeEntry, { job, caller: editor, request });
}

/** Mara, as the job's leader, has the planned times of `crew` signed. */
export function seedSignature(context: SeedContext, job: Job, crew: Worker[]): Promise<void> {
  const request = {
    jobId: job.id,
    signerName: 'J. Hartmann',
    strokesSvg: SIGNATURE_SVG,
    signedAt: job.end,
    signedEntries: crew.map((worker) => getPlannedEntry(job, worker)),
  };
  return callAtJobEnd(context, saveSignature, { job, caller: context.workers.mara, request });
}
