import {
  type Assignment,
  PROGRESS_STATUSES,
  type ProgressStatus,
  type StatusEvent,
} from './documents';

type AssignmentState = Assignment['state'];

/** Returns -1 for a value that is not a progress status. */
function getProgressIndex(value: AssignmentState | StatusEvent['kind']): number {
  return PROGRESS_STATUSES.findIndex((status) => status === value);
}

/** Skipping forward is allowed; going backward or leaving `noShow` is not. */
export function canAdvanceTo(
  state: AssignmentState,
  kind: StatusEvent['kind'],
): kind is ProgressStatus {
  return state !== 'noShow' && getProgressIndex(kind) > getProgressIndex(state);
}

/** Consults the events because the trigger that advances `Assignment.state` can lag. */
export function getEffectiveState(
  state: AssignmentState,
  events: Pick<StatusEvent, 'kind'>[],
): AssignmentState {
  let effectiveState = state;
  for (const { kind } of events) {
    if (canAdvanceTo(effectiveState, kind)) effectiveState = kind;
  }
  return effectiveState;
}

export function hasReachedStatus(state: AssignmentState, status: ProgressStatus): boolean {
  return getProgressIndex(state) >= getProgressIndex(status);
}

export function getNextStatus(state: AssignmentState): ProgressStatus | undefined {
  return PROGRESS_STATUSES.find((status) => canAdvanceTo(state, status));
}
