import {
  type Assignment,
  assignmentSchema,
  type Job,
  type NoShowReport,
  noShowReportSchema,
  type Signature,
  signatureSchema,
  type StatusEvent,
  statusEventSchema,
  type TimeEntry,
  timeEntrySchema,
} from '@/domain/documents';
import { compareIsoStrings } from '@/domain/instants';
import { getJobTimeZone } from '@/domain/jobs';
import { queryByJob } from '@/functions/src/firestore/queries';
import { readCompany } from './companies';
import type { Dispatcher } from './connection';
import { readDocuments } from './documents';
import { readJob } from './jobs';
import { listWorkers } from './workers';

export interface MemberReport {
  name: string;
  /** Undefined when the assignment was deleted after the worker submitted hours. */
  assignment: Assignment | undefined;
  timeEntry: TimeEntry | undefined;
  problems: StatusEvent[];
  noShowReports: NoShowReport[];
}

export interface JobReport {
  job: Job;
  timeZone: string;
  /** Sorted by name. */
  members: MemberReport[];
  /** In the order of signing. */
  signatures: Signature[];
}

/** Everything that the job's workers have sent. */
export async function readJobReport(dispatcher: Dispatcher, jobId: string): Promise<JobReport> {
  const { firestore } = dispatcher;
  const job = await readJob(dispatcher, jobId);
  const company = await readCompany(dispatcher, job.companyId);
  const [workers, assignments, entries, events, noShowReports, signatures] = await Promise.all([
    listWorkers(dispatcher, company),
    readDocuments(queryByJob(firestore, 'assignments', job), assignmentSchema),
    readDocuments(queryByJob(firestore, 'timeEntries', job), timeEntrySchema),
    readDocuments(queryByJob(firestore, 'statusEvents', job), statusEventSchema),
    readDocuments(queryByJob(firestore, 'noShowReports', job), noShowReportSchema),
    readDocuments(queryByJob(firestore, 'signatures', job), signatureSchema),
  ]);

  const problems = events
    .filter((event) => event.kind === 'problem')
    .sort((first, second) => compareIsoStrings(first.at, second.at));
  const workerIds = new Set([...assignments, ...entries].map(({ workerId }) => workerId));
  const members = [...workerIds].map((workerId) => {
    const isOwnDocument = (document: { workerId: string }): boolean =>
      document.workerId === workerId;
    return {
      name: workers.find(({ id }) => id === workerId)?.name ?? workerId,
      assignment: assignments.find(isOwnDocument),
      timeEntry: entries.find(isOwnDocument),
      problems: problems.filter(isOwnDocument),
      noShowReports: noShowReports.filter(isOwnDocument),
    };
  });

  return {
    job,
    timeZone: getJobTimeZone(job, company),
    members: members.sort((first, second) => first.name.localeCompare(second.name, 'en')),
    signatures: signatures.sort((first, second) =>
      compareIsoStrings(first.signedAt, second.signedAt),
    ),
  };
}
