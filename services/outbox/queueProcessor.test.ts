import type { SendResult } from './types';
import {
  buildAbsenceAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';
import {
  createDeferred,
  FAILED,
  flushPromises,
  openOfflineFixture,
  openOutboxFixture,
  openRefusedFixture,
  REFUSED,
  restoreConnection,
  SENT,
  startRequest,
} from '@/tests/support/outbox/outboxFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('success', () => {
  it('sends the items in order and removes them from the queue', async () => {
    const fixture = await openOutboxFixture();

    await fixture.enqueueActions(buildStatusAction(), buildAbsenceAction());

    expect(fixture.getAttemptedIds()).toEqual(['item1', 'item2']);
    expect(fixture.getState().queuedItems).toEqual([]);
  });

  it('keeps one item in flight, also after a return to the foreground', async () => {
    const fixture = await openOutboxFixture();
    await startRequest(fixture);

    fixture.services.appLifecycle.emitForeground();
    await flushPromises();

    expect(fixture.getAttemptedIds()).toEqual(['item1']);
  });
});

describe('refusal', () => {
  it('drops the item with its reason and delivers the next one', async () => {
    const fixture = await openRefusedFixture();

    expect(fixture.getState()).toMatchObject({
      queuedItems: [],
      refusedItems: [{ type: 'answer', refusal: { reason: 'jobCancelled' } }],
      sentItems: [{ type: 'absence' }],
    });
  });

  it('keeps the item queued until onRefused resolves', async () => {
    const fixture = await openOutboxFixture();
    fixture.sendItem.mockResolvedValue(REFUSED);
    fixture.onRefused.mockReturnValue(createDeferred<void>().promise);

    await fixture.enqueueActions(buildTimeEntryAction());

    expect(fixture.onRefused.mock.calls).toMatchObject([[buildTimeEntryAction()]]);
    expect(fixture.getState()).toMatchObject({ queuedItems: [{ id: 'item1' }], refusedItems: [] });
  });

  it('repeats the attempt when onRefused rejects', async () => {
    const fixture = await openOutboxFixture();
    fixture.sendItem.mockResolvedValue(REFUSED);
    fixture.onRefused.mockRejectedValueOnce(new Error('Draft write failed'));

    await fixture.enqueueActions(buildTimeEntryAction());
    await jest.runAllTimersAsync();

    expect(fixture.onRefused).toHaveBeenCalledTimes(2);
    expect(fixture.getState().refusedItems).toHaveLength(1);
  });
});

describe('account state', () => {
  it.each([
    { outcome: 'accountDisabled', callCount: 1 },
    { outcome: 'signedOut', callCount: 0 },
  ] as const)('pauses and keeps the items on $outcome', async ({ outcome, callCount }) => {
    const fixture = await openOutboxFixture();
    const resolveRequest = await startRequest(fixture);

    await resolveRequest({ outcome });
    await jest.runAllTimersAsync();

    expect(fixture.getAttemptedIds()).toEqual(['item1']);
    expect(fixture.getState().queuedItems).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);
    expect(fixture.onAccountDisabled).toHaveBeenCalledTimes(callCount);
  });

  it('sends the kept items at the next sign-in', async () => {
    const fixture = await openOutboxFixture();
    fixture.sendItem.mockResolvedValue({ outcome: 'accountDisabled' });
    await fixture.enqueueActions(buildTimeEntryAction());

    const reopened = await fixture.reopenOutbox();

    expect(reopened.getAttemptedIds()).toEqual(['item1']);
  });
});

describe('offline', () => {
  it('keeps the item queued without an attempt', async () => {
    const fixture = await openOfflineFixture();

    await fixture.enqueueActions(buildStatusAction());
    await jest.runAllTimersAsync();

    expect(fixture.sendItem).not.toHaveBeenCalled();
    expect(fixture.getState().queuedItems).toMatchObject([{ attempts: 0 }]);
  });

  it('sends in order after a reconnect', async () => {
    const fixture = await openOfflineFixture();
    await fixture.enqueueActions(buildStatusAction(), buildAbsenceAction());

    await restoreConnection(fixture);

    expect(fixture.getAttemptedIds()).toEqual(['item1', 'item2']);
  });

  it('counts no attempt for a request that fails after a disconnect', async () => {
    const fixture = await openOutboxFixture();
    const resolveRequest = await startRequest(fixture);

    fixture.services.connectivity.setOnline(false);
    await resolveRequest(FAILED);

    expect(fixture.getState().queuedItems[0]).toMatchObject({ id: 'item1', attempts: 0 });
  });
});

describe('dispose', () => {
  it.each([SENT, REFUSED, FAILED])('ignores a late "$outcome" result', async (result) => {
    const fixture = await openOutboxFixture();
    const resolveRequest = await startRequest(fixture);
    const stateBeforeDispose = fixture.getState();

    fixture.outbox.dispose();
    await resolveRequest(result);

    expect(fixture.getAttemptedIds()).toEqual(['item1']);
    expect(fixture.getState()).toBe(stateBeforeDispose);
  });

  it.each([
    ['retry delay', Promise.resolve(FAILED)],
    ['request', createDeferred<SendResult>().promise],
  ])('leaves no timer running during a %s', async (_, secondResponse) => {
    const fixture = await openOutboxFixture();
    fixture.sendItem.mockResolvedValueOnce(SENT).mockReturnValueOnce(secondResponse);
    await fixture.enqueueActions(buildStatusAction(), buildAbsenceAction());

    fixture.outbox.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('sends nothing on a later reconnect', async () => {
    const fixture = await openOfflineFixture();
    await fixture.enqueueActions(buildStatusAction());

    fixture.outbox.dispose();
    await restoreConnection(fixture);

    expect(fixture.sendItem).not.toHaveBeenCalled();
  });
});
