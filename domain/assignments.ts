import type { Assignment } from './documents';

export function getAssignmentId(jobId: string, workerId: string): string {
  return `${jobId}_${workerId}`;
}

/** A confirmed assignment occupies one of the job's `requiredCount` slots. */
export function isConfirmed(assignment: Pick<Assignment, 'answer' | 'state'>): boolean {
  return assignment.answer === 'accepted' && assignment.state !== 'noShow';
}

/** Also true after a withdrawal: accepting is the only transition out of the `invited` state. */
export function wasAccepted(assignment: Assignment): boolean {
  if (assignment.answer === 'withdrawn') return assignment.state !== 'invited';
  return assignment.answer === 'accepted';
}

export function isPendingOrAccepted(assignment: Assignment): boolean {
  return assignment.answer === 'pending' || assignment.answer === 'accepted';
}

export function isConfirmedTeamLead(assignment: Assignment): boolean {
  return assignment.isTeamLead && isConfirmed(assignment);
}
