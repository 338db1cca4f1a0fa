import isDeepEqual from 'fast-deep-equal';
import type { OutboxAction } from '@/domain/outboxItems';

const DUPLICATE_WINDOW_MS = 5000;

/** Returns 0 for a payload that has no tap time. */
function getTapTimeMs({ payload }: OutboxAction): number {
  if ('at' in payload) return Date.parse(payload.at);
  if ('signedAt' in payload) return Date.parse(payload.signedAt);
  return 0;
}

function omitTapTime({ type, payload }: OutboxAction): object {
  return { type, payload: { ...payload, at: null, signedAt: null } };
}

/** Each tap reads the clock, so the payloads of a double tap can differ in their tap time. */
function hasSamePayload(action: OutboxAction, earlierAction: OutboxAction | undefined): boolean {
  return (
    earlierAction !== undefined &&
    Math.abs(getTapTimeMs(action) - getTapTimeMs(earlierAction)) <= DUPLICATE_WINDOW_MS &&
    isDeepEqual(omitTapTime(action), omitTapTime(earlierAction))
  );
}

function isDuplicateAction(action: OutboxAction, earlierActions: OutboxAction[]): boolean {
  if (action.type === 'answer') {
    return earlierActions.some(
      ({ type, payload }) =>
        type === 'answer' &&
        payload.assignmentId === action.payload.assignmentId &&
        payload.answer === action.payload.answer &&
        isDeepEqual(payload.expectedJob, action.payload.expectedJob),
    );
  }
  if (action.type === 'status' && action.payload.kind !== 'problem') {
    return earlierActions.some(
      ({ type, payload }) =>
        type === 'status' &&
        payload.assignmentId === action.payload.assignmentId &&
        payload.kind === action.payload.kind,
    );
  }
  // Only the last action counts: after the times A and B, a second A must overwrite B.
  return hasSamePayload(action, earlierActions.at(-1));
}

/** Omits the `actions` that a double tap repeats. `recentActions` are ordered oldest first. */
export function omitDuplicateActions(
  actions: OutboxAction[],
  recentActions: OutboxAction[],
): OutboxAction[] {
  const previousBatch = recentActions.slice(-actions.length);
  if (actions.every((action, index) => hasSamePayload(action, previousBatch[index]))) return [];

  const knownActions = [...recentActions];
  for (const action of actions) {
    if (!isDuplicateAction(action, knownActions)) knownActions.push(action);
  }
  return knownActions.slice(recentActions.length);
}
