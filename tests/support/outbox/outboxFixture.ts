// Suites that use this fixture run with Jest's fake timers.
import { buildDate } from '../domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildStatusAction,
  buildTimeEntryAction,
} from './actionBuilders';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeConnectivity, type FakeConnectivity } from '@/dev/fakes/fakeConnectivity';
import { createFakeCrashReporter, type FakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakes/memoryStorage';
import type { OutboxAction, OutboxItem, RefusedItem } from '@/domain/outboxItems';
import type { Clock } from '@/services/device/types';
import { openOutbox } from '@/services/outbox/openOutbox';
import type { Outbox, OutboxState, SendResult } from '@/services/outbox/types';

export const SENT: SendResult = { outcome: 'sent' };
export const FAILED: SendResult = { outcome: 'failed', errorCode: 'functions/internal' };
export const REFUSED: SendResult = { outcome: 'refused', refusal: { reason: 'jobCancelled' } };

export interface FakeOutboxServices {
  storage: MemoryStorage;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  crashReporter: FakeCrashReporter;
  clock: Clock;
  /** Returns `item1`, `item2` and so on. */
  createId: () => string;
}

export interface OutboxFixture {
  outbox: Outbox;
  services: FakeOutboxServices;
  /** Resolves to `SENT` by default. */
  sendItem: jest.Mock<Promise<SendResult>, [OutboxItem]>;
  onRefused: jest.Mock<Promise<void>, [RefusedItem]>;
  onAccountDisabled: jest.Mock<void, []>;
  getState: () => OutboxState;
  /** One ID per call of `sendItem`. */
  getAttemptedIds: () => string[];
  /** Enqueues one batch and runs everything that needs no time to pass. */
  enqueueActions: (...actions: OutboxAction[]) => Promise<void>;
  /** Disposes of this outbox and opens another on the same services. */
  reopenOutbox: (workerId?: string) => Promise<OutboxFixture>;
}

export function createFakeOutboxServices(): FakeOutboxServices {
  let idCount = 0;
  return {
    storage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeAppLifecycle(),
    crashReporter: createFakeCrashReporter(),
    clock: { getNow: () => buildDate('07:55') },
    createId() {
      idCount += 1;
      return `item${idCount}`;
    },
  };
}

export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export function createDeferred<Value>(): {
  promise: Promise<Value>;
  resolve: (value: Value) => void;
} {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export async function openOutboxFixture(
  services = createFakeOutboxServices(),
  workerId = 'member',
): Promise<OutboxFixture> {
  const callbacks = {
    sendItem: jest.fn<Promise<SendResult>, [OutboxItem]>().mockResolvedValue(SENT),
    onRefused: jest.fn<Promise<void>, [RefusedItem]>().mockResolvedValue(),
    onAccountDisabled: jest.fn<void, []>(),
  };
  const outbox = await openOutbox({ workerId, services, ...callbacks });
  await flushPromises();

  return {
    outbox,
    services,
    ...callbacks,
    getState: outbox.store.getState,
    getAttemptedIds: () => callbacks.sendItem.mock.calls.map(([item]) => item.id),
    async enqueueActions(...actions) {
      await outbox.enqueueActions(actions);
      await flushPromises();
    },
    reopenOutbox(nextWorkerId = workerId) {
      outbox.dispose();
      return openOutboxFixture(services, nextWorkerId);
    },
  };
}

export async function openOfflineFixture(): Promise<OutboxFixture> {
  const fixture = await openOutboxFixture();
  fixture.services.connectivity.setOnline(false);
  return fixture;
}

export async function restoreConnection({ services }: OutboxFixture): Promise<void> {
  services.connectivity.setOnline(true);
  await flushPromises();
}

/** `item1` (hours) is stalled and `item2` (an absence) waits. Further attempts succeed. */
export async function openStalledFixture(): Promise<OutboxFixture> {
  const fixture = await openOutboxFixture();
  fixture.sendItem.mockResolvedValue(FAILED);
  await fixture.enqueueActions(buildTimeEntryAction(), buildAbsenceAction());
  await jest.runAllTimersAsync();
  fixture.sendItem.mockClear().mockResolvedValue(SENT);
  return fixture;
}

/** `item1` (an answer) was refused, and `item2` (an absence) was queued behind it. */
export async function openRefusedFixture(): Promise<OutboxFixture> {
  const fixture = await openOutboxFixture();
  fixture.sendItem.mockResolvedValueOnce(REFUSED);
  await fixture.enqueueActions(buildAnswerAction(), buildAbsenceAction());
  return fixture;
}

/** Enqueues two items, leaves the first in flight, and returns the function that answers it. */
export async function startRequest(
  fixture: OutboxFixture,
): Promise<(result: SendResult) => Promise<void>> {
  const response = createDeferred<SendResult>();
  fixture.sendItem.mockReturnValueOnce(response.promise);
  await fixture.enqueueActions(buildStatusAction());
  await fixture.enqueueActions(buildAbsenceAction());
  return async (result) => {
    response.resolve(result);
    await flushPromises();
  };
}
