import { isConfirmedTeamLead } from './assignments';
import type { Assignment, Job } from './documents';
import { addMilliseconds, MINUTE_MS } from './instants';
import { hasReachedStatus } from './statuses';

const NO_SHOW_GRACE_PERIOD_MS = 15 * MINUTE_MS;

interface NoShowContext {
  job: Job;
  reporter: Assignment;
  /** On the server, `state` must already include the member's status events. */
  member: Assignment;
  reportedAt: string;
  now: Date;
}

export type NoShowRefusal =
  'permissionDenied' | 'jobCancelled' | 'memberNoShow' | 'memberArrived' | 'noShowTooEarly';

export function getGracePeriodEnd(job: Job): string {
  return addMilliseconds(job.start, NO_SHOW_GRACE_PERIOD_MS);
}

export function getNoShowRefusal(context: NoShowContext): NoShowRefusal | null {
  const { job, reporter, member, reportedAt, now } = context;
  if (!isConfirmedTeamLead(reporter)) return 'permissionDenied';
  if (member.id === reporter.id || member.answer !== 'accepted') return 'permissionDenied';
  if (job.state === 'cancelled') return 'jobCancelled';
  if (member.state === 'noShow') return 'memberNoShow';
  if (hasReachedStatus(member.state, 'arrived')) return 'memberArrived';

  const gracePeriodEnd = getGracePeriodEnd(job);
  if (reportedAt <= gracePeriodEnd || now.toISOString() <= gracePeriodEnd) return 'noShowTooEarly';
  return null;
}
