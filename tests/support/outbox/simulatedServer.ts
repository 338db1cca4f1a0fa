import { createDeferred, FAILED, REFUSED, SENT } from './outboxFixture';
import type { OutboxItem } from '@/domain/outboxItems';
import type { SendResult } from '@/services/outbox/types';

const RESPONSE_LATENCY_MS = 100;
// Longer than the outbox's timeout and first retry delay, so the retry arrives first.
const DELAYED_REQUEST_LATENCY_MS = 45_000;

export const FAULTS = ['timeout', 'delayedRequest', 'lostResponse', 'serverError'] as const;
export type Fault = (typeof FAULTS)[number];

/** An action, identified by a label in its payload, and the worker who was signed in. */
export interface LabelledAction {
  label: string;
  workerId: string;
}

export interface SimulatedServer {
  /** Every attempt, in sending order. */
  requests: LabelledAction[];
  /** Every applied write, in commit order. */
  effects: LabelledAction[];
  refusedLabels: Set<string>;
  /** Applies `fault` to the next `requestCount` requests. */
  injectFault: (fault: Fault, requestCount: number) => void;
  clearFaults: () => void;
  sendItem: (workerId: string, item: OutboxItem) => Promise<SendResult>;
}

/** The label is independent of the item ID, so that a changed ID shows as a second effect. */
export function getLabel(item: OutboxItem): string {
  if (item.type !== 'absence' || !item.payload.note)
    throw new Error(`Item ${item.id} has no label`);
  return item.payload.note;
}

/** Like the callables, it applies each request ID at most once. */
export function createSimulatedServer(): SimulatedServer {
  const requests: LabelledAction[] = [];
  const effects: LabelledAction[] = [];
  const refusedLabels = new Set<string>();
  const appliedRequestIds = new Set<string>();
  let pendingFaults: Fault[] = [];

  function handleRequest(requestId: string, action: LabelledAction): SendResult {
    if (refusedLabels.has(action.label)) return REFUSED;
    if (!appliedRequestIds.has(requestId)) effects.push(action);
    appliedRequestIds.add(requestId);
    return SENT;
  }

  function sendItem(workerId: string, item: OutboxItem): Promise<SendResult> {
    const action = { label: getLabel(item), workerId };
    const response = createDeferred<SendResult>();
    requests.push(action);

    switch (pendingFaults.shift()) {
      case 'timeout':
        break;
      case 'delayedRequest':
        setTimeout(
          () => response.resolve(handleRequest(item.id, action)),
          DELAYED_REQUEST_LATENCY_MS,
        );
        break;
      case 'lostResponse':
        handleRequest(item.id, action);
        break;
      case 'serverError':
        response.resolve(FAILED);
        break;
      default: {
        const result = handleRequest(item.id, action);
        setTimeout(() => response.resolve(result), RESPONSE_LATENCY_MS);
      }
    }
    return response.promise;
  }

  return {
    requests,
    effects,
    refusedLabels,
    sendItem,
    injectFault(fault, requestCount) {
      pendingFaults = Array<Fault>(requestCount).fill(fault);
    },
    clearFaults() {
      pendingFaults = [];
    },
  };
}
