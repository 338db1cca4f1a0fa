import type { Assignment, Job } from './documents';
import { hasJobEnded, isJobFilled } from './jobs';
import type { RefusalReason } from './refusals';
import type { AnswerInvitationRequest } from './requests';

type ExpectedJob = AnswerInvitationRequest['expectedJob'];

interface AnswerContext {
  request: Pick<AnswerInvitationRequest, 'answer' | 'expectedJob'>;
  job: Job;
  assignment: Assignment;
  confirmedCount: number;
  now: Date;
}

/** The terms that a worker agrees to by accepting. */
export function getExpectedJob({ start, end, siteAddress }: ExpectedJob): ExpectedJob {
  return { start, end, siteAddress };
}

function matchesExpectedJob(job: Job, expectedJob: ExpectedJob): boolean {
  return (
    job.start === expectedJob.start &&
    job.end === expectedJob.end &&
    job.siteAddress === expectedJob.siteAddress
  );
}

export function getAnswerRefusal(context: AnswerContext): RefusalReason | null {
  const { request, job, assignment, confirmedCount, now } = context;
  if (job.state === 'cancelled') return 'jobCancelled';
  if (assignment.answer !== 'pending') return 'alreadyAnswered';
  if (request.answer === 'declined') return null;
  if (hasJobEnded(job, now)) return 'jobEnded';
  if (!matchesExpectedJob(job, request.expectedJob)) return 'jobChanged';
  if (isJobFilled(job, confirmedCount)) return 'jobFilled';
  return null;
}
