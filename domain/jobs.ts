import type { Company, Job } from './documents';

export function getJobTimeZone(
  job: Pick<Job, 'timeZone'>,
  company: Pick<Company, 'timeZone'>,
): string {
  return job.timeZone ?? company.timeZone;
}

export function hasJobStarted(job: Job, now: Date): boolean {
  return Date.parse(job.start) <= now.getTime();
}

export function hasJobEnded(job: Job, now: Date): boolean {
  return job.state === 'completed' || Date.parse(job.end) <= now.getTime();
}

export function isJobFilled(job: Job, confirmedCount: number): boolean {
  return confirmedCount >= job.requiredCount;
}

export function deriveJobState(job: Job, confirmedCount: number): Job['state'] {
  if (job.state === 'cancelled' || job.state === 'completed') return job.state;
  if (isJobFilled(job, confirmedCount)) return 'filled';
  return job.version > 1 ? 'changed' : 'open';
}
