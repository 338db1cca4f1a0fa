import { randomUUID } from 'node:crypto';
import {
  storeAbsence,
  storeCrew,
  storeDocument,
  storeStatusEvent,
  updateFields,
} from '../support/isolatedProject';
import type { Assignment, Job } from '@/domain/documents';

export const MEMBER_COLLECTIONS = [
  'assignments',
  'statusEvents',
  'timeEntries',
  'absences',
  'noShowReports',
] as const;
export const ALL_COLLECTIONS = [
  'companies',
  'workers',
  'jobs',
  'signatures',
  ...MEMBER_COLLECTIONS,
] as const;

export interface CrewRecords {
  job: Job;
  teamLead: Assignment;
  member: Assignment;
  /** The path of the document in each collection that concerns `member`. */
  paths: Record<(typeof ALL_COLLECTIONS)[number], string>;
}

/** Entries, reports and signatures hold only the fields that the rules read. */
export async function storeCrewRecords(): Promise<CrewRecords> {
  const { job, teamLead, member } = await storeCrew();
  const { companyId, jobId, workerId } = member;
  const [statusEvent, absence, noShowReport, signature] = await Promise.all([
    storeStatusEvent(member),
    storeAbsence({ id: workerId, companyId }),
    storeDocument('noShowReports', { id: randomUUID(), companyId, jobId, workerId }),
    storeDocument('signatures', { id: randomUUID(), companyId, jobId }),
    storeDocument('timeEntries', { id: member.id, companyId, jobId, workerId, end: job.end }),
    updateFields('jobs', job, { workerIds: [teamLead.workerId, workerId] }),
  ]);

  const paths = {
    companies: `companies/${companyId}`,
    workers: `workers/${workerId}`,
    jobs: `jobs/${jobId}`,
    assignments: `assignments/${member.id}`,
    statusEvents: `statusEvents/${statusEvent.id}`,
    timeEntries: `timeEntries/${member.id}`,
    absences: `absences/${absence.id}`,
    noShowReports: `noShowReports/${noShowReport.id}`,
    signatures: `signatures/${signature.id}`,
  };
  return { job, teamLead, member, paths };
}
