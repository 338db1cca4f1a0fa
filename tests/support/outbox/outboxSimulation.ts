import { buildAbsenceAction } from './actionBuilders';
import { createFakeOutboxServices } from './outboxFixture';
import {
  createSimulatedServer,
  type Fault,
  getLabel,
  type LabelledAction,
  type SimulatedServer,
} from './simulatedServer';
import { openOutbox } from '@/services/outbox/openOutbox';
import type { Outbox } from '@/services/outbox/types';

export const WORKER_IDS = ['workerA', 'workerB'] as const;

export type Command =
  | { type: 'enqueue'; isRefused: boolean }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'injectFault'; fault: Fault; requestCount: number }
  | { type: 'setWriteFailure'; shouldFail: boolean }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'switchAccount'; workerId: string }
  | { type: 'restart' }
  | { type: 'foreground' };

interface StoredLabels {
  queuedLabels: string[];
  refusedLabels: string[];
}

export interface OutboxSimulation {
  server: SimulatedServer;
  /** The actions for which `enqueueActions` resolved, in call order. */
  enqueuedActions: LabelledAction[];
  runCommand: (command: Command) => Promise<void>;
  /** Lists what the workers see after an offline launch. */
  readStoredLabels: () => Promise<StoredLabels>;
  /** Removes every fault and lets each worker's outbox run until it is idle. */
  drainOutboxes: () => Promise<void>;
}

/** Runs the real outbox on one phone that two workers share. Requires Jest's fake timers. */
export async function startOutboxSimulation(): Promise<OutboxSimulation> {
  const services = createFakeOutboxServices();
  const server = createSimulatedServer();
  const enqueuedActions: LabelledAction[] = [];
  let actionCount = 0;
  let signedInWorkerId: string = WORKER_IDS[0];
  let isStorageFailing = false;
  let outbox = await openSignedInOutbox();

  function openSignedInOutbox(): Promise<Outbox> {
    return openOutbox({
      workerId: signedInWorkerId,
      services,
      // Like the Firebase SDK, this uses the credentials that are current at the time of sending.
      sendItem: (item) => server.sendItem(signedInWorkerId, item),
      onRefused: () => Promise.resolve(),
      onAccountDisabled: () => undefined,
    });
  }

  async function reopenOutbox(workerId: string): Promise<void> {
    outbox.dispose();
    signedInWorkerId = workerId;
    outbox = await openSignedInOutbox();
  }

  async function enqueueAction(isRefused: boolean): Promise<void> {
    actionCount += 1;
    const label = `action${actionCount}`;
    if (isRefused) server.refusedLabels.add(label);
    try {
      await outbox.enqueueActions([buildAbsenceAction({ note: label })]);
      enqueuedActions.push({ label, workerId: signedInWorkerId });
    } catch (error) {
      if (!isStorageFailing) throw error;
    }
  }

  async function runCommand(command: Command): Promise<void> {
    switch (command.type) {
      case 'enqueue':
        return enqueueAction(command.isRefused);
      case 'setOnline':
        return services.connectivity.setOnline(command.isOnline);
      case 'injectFault':
        return server.injectFault(command.fault, command.requestCount);
      case 'setWriteFailure':
        isStorageFailing = command.shouldFail;
        return services.storage.setWriteFailure(command.shouldFail);
      case 'advanceTime':
        return jest.advanceTimersByTimeAsync(command.durationMs);
      case 'switchAccount':
        return reopenOutbox(command.workerId);
      case 'restart':
        return reopenOutbox(signedInWorkerId);
      case 'foreground':
        return services.appLifecycle.emitForeground();
    }
  }

  async function readStoredLabels(): Promise<StoredLabels> {
    const labels: StoredLabels = { queuedLabels: [], refusedLabels: [] };
    services.connectivity.setOnline(false);
    for (const workerId of WORKER_IDS) {
      await reopenOutbox(workerId);
      const { queuedItems, refusedItems } = outbox.store.getState();
      labels.queuedLabels.push(...queuedItems.map(getLabel));
      labels.refusedLabels.push(...refusedItems.map(getLabel));
    }
    return labels;
  }

  async function drainOutboxes(): Promise<void> {
    server.clearFaults();
    services.storage.setWriteFailure(false);
    services.connectivity.setOnline(true);
    for (const workerId of WORKER_IDS) {
      await reopenOutbox(workerId);
      await jest.runAllTimersAsync();
    }
  }

  return { server, enqueuedActions, runCommand, readStoredLabels, drainOutboxes };
}
