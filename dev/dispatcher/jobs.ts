import {
  type Company,
  type Job,
  type JobContent,
  jobContentSchema,
  jobSchema,
} from '@/domain/documents';
import { compareIsoStrings, DAY_MS } from '@/domain/instants';
import { JOB_CONTENT_FIELDS } from '@/domain/jobChanges';
import { getJobTimeZone } from '@/domain/jobs';
import { MAX_JOB_DAYS } from '@/domain/jobWindows';
import { freeTextSchema } from '@/domain/primitives';
import * as v from 'valibot';
import { readCompany } from './companies';
import type { Dispatcher } from './connection';
import { queryByCompany, readDocument, readDocuments } from './documents';
import { parseDateTime, parseInput, requiredTextSchema, typedTimeZoneSchema } from './input';

const jobInputSchema = v.object({
  ...jobContentSchema.entries,
  title: requiredTextSchema,
  customerName: requiredTextSchema,
  start: v.string(),
  end: v.string(),
  timeZone: v.nullish(typedTimeZoneSchema),
  siteAddress: requiredTextSchema,
  siteCity: requiredTextSchema,
  contactRole: v.nullish(freeTextSchema),
  contactPhone: v.nullish(freeTextSchema),
  requiredCount: v.pipe(v.number(), v.safeInteger(), v.minValue(1, 'Expected at least 1')),
  description: freeTextSchema,
  notes: v.nullish(freeTextSchema),
});

function parseJobContent(input: JobContent, company: Company): JobContent {
  const content = parseInput(jobInputSchema, input, 'job');
  const timeZone = getJobTimeZone(content, company);
  const start = parseDateTime(content.start, timeZone, 'start');
  const end = parseDateTime(content.end, timeZone, 'end');

  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs <= 0) {
    throw new Error(`Invalid end "${content.end}": Expected a time after start "${content.start}"`);
  }
  if (durationMs > MAX_JOB_DAYS * DAY_MS) {
    throw new Error(
      `Invalid end "${content.end}": A job is one shift and lasts at most ${MAX_JOB_DAYS} days`,
    );
  }
  return parseInput(jobContentSchema, { ...content, start, end }, 'job');
}

/** `start` and `end` are ISO instants, or local times in the job's zone. */
export async function createJob(
  { firestore }: Dispatcher,
  company: Company,
  input: JobContent,
): Promise<Job> {
  const fields = {
    ...parseJobContent(input, company),
    companyId: company.id,
    state: 'open',
    version: 1,
  };
  const { id } = await firestore.collection('jobs').add(fields);
  return v.parse(jobSchema, { id, ...fields });
}

export function readJob(dispatcher: Dispatcher, jobId: string): Promise<Job> {
  return readDocument(dispatcher, 'jobs', jobSchema, jobId);
}

/** Throws for a cancelled or completed job. */
export async function readEditableJob(dispatcher: Dispatcher, jobId: string): Promise<Job> {
  const job = await readJob(dispatcher, jobId);
  if (job.state === 'cancelled' || job.state === 'completed') {
    throw new Error(`Job ${job.id} is already ${job.state}`);
  }
  return job;
}

export async function listJobs(dispatcher: Dispatcher, company: Company): Promise<Job[]> {
  const jobs = await readDocuments(queryByCompany(dispatcher, 'jobs', company), jobSchema);
  return jobs.sort((first, second) => compareIsoStrings(first.start, second.start));
}

/** Writes only the fields whose value differs, and returns their names. */
export async function changeJob(
  dispatcher: Dispatcher,
  jobId: string,
  changes: Partial<JobContent>,
): Promise<string[]> {
  const job = await readEditableJob(dispatcher, jobId);
  const company = await readCompany(dispatcher, job.companyId);
  const content = parseJobContent({ ...job, ...changes }, company);

  const changedFields = JOB_CONTENT_FIELDS.filter((field) => content[field] !== job[field]);
  if (changedFields.length > 0) {
    const update = Object.fromEntries(
      changedFields.map((field) => [field, content[field] ?? null]),
    );
    await dispatcher.firestore.doc(`jobs/${job.id}`).update(update);
  }
  return changedFields;
}

export async function cancelJob(dispatcher: Dispatcher, jobId: string): Promise<void> {
  const job = await readEditableJob(dispatcher, jobId);
  await dispatcher.firestore.doc(`jobs/${job.id}`).update({ state: 'cancelled' });
}
