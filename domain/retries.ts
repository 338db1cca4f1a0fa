import { doDateRangesOverlap } from './calendarDates';
import type { OutboxAction } from './outboxItems';

/** True when `action` is a new attempt at `refusedAction`, whose refusal is then out of date. */
export function isRetryOf(action: OutboxAction, refusedAction: OutboxAction): boolean {
  switch (action.type) {
    case 'answer':
    case 'timeEntry':
    case 'noShow':
      return (
        refusedAction.type === action.type &&
        refusedAction.payload.assignmentId === action.payload.assignmentId
      );
    case 'signature':
      return refusedAction.type === 'signature' && refusedAction.job.id === action.job.id;
    case 'absence':
      return (
        refusedAction.type === 'absence' &&
        doDateRangesOverlap(refusedAction.payload, action.payload)
      );
    default:
      return false;
  }
}
