import { buildInstant } from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';
import {
  createDeferred,
  flushPromises,
  openOfflineFixture,
  openOutboxFixture,
  openRefusedFixture,
  openStalledFixture,
} from '@/tests/support/outbox/outboxFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('enqueueActions', () => {
  it('adds an ID, an attempt count and the creation time', async () => {
    const fixture = await openOfflineFixture();

    await fixture.enqueueActions(buildAbsenceAction());

    expect(fixture.getState().queuedItems).toEqual([
      { ...buildAbsenceAction(), id: 'item1', attempts: 0, createdAt: buildInstant('07:55') },
    ]);
  });

  it('neither shows nor sends an item before it is stored', async () => {
    const fixture = await openOutboxFixture();
    jest
      .spyOn(fixture.services.storage, 'multiSet')
      .mockReturnValue(createDeferred<void>().promise);

    void fixture.outbox.enqueueActions([buildStatusAction()]);
    await flushPromises();

    expect(fixture.getState().queuedItems).toEqual([]);
    expect(fixture.sendItem).not.toHaveBeenCalled();
  });

  it('keeps the call order when the first write is slow', async () => {
    const { outbox, services, getState } = await openOfflineFixture();
    const firstWrite = createDeferred<void>();
    jest.spyOn(services.storage, 'multiSet').mockReturnValueOnce(firstWrite.promise);

    const calls = [
      outbox.enqueueActions([buildStatusAction()]),
      outbox.enqueueActions([buildAbsenceAction()]),
    ];
    await flushPromises();
    firstWrite.resolve();
    await Promise.all(calls);

    expect(getState().queuedItems).toMatchObject([{ type: 'status' }, { type: 'absence' }]);
  });

  it('rejects a whole batch with an invalid action, naming only the field', async () => {
    const fixture = await openOfflineFixture();

    const result = fixture.enqueueActions(
      buildStatusAction(),
      buildAbsenceAction({ to: '2027-02-30' }),
    );

    await expect(result).rejects.toEqual(
      new Error('Action "absence" has invalid fields: payload.to'),
    );
    expect(fixture.getState().queuedItems).toEqual([]);
  });

  it('rejects when the write fails and accepts the same action afterwards', async () => {
    const fixture = await openOfflineFixture();
    fixture.services.storage.setWriteFailure(true);
    await expect(fixture.enqueueActions(buildTimeEntryAction())).rejects.toThrow('write failure');

    fixture.services.storage.setWriteFailure(false);
    await fixture.enqueueActions(buildTimeEntryAction());

    expect(fixture.getState().queuedItems).toMatchObject([{ id: 'item2' }]);
  });

  it('rejects after dispose', async () => {
    const fixture = await openOutboxFixture();

    fixture.outbox.dispose();

    await expect(fixture.enqueueActions(buildStatusAction())).rejects.toThrow('after dispose');
  });

  it('queues one item for two concurrent identical calls', async () => {
    const { outbox, getState } = await openOfflineFixture();
    const actions = [buildAbsenceAction()];

    await Promise.all([outbox.enqueueActions(actions), outbox.enqueueActions(actions)]);

    expect(getState().queuedItems).toHaveLength(1);
  });

  it('ignores a second tap after the first item was sent', async () => {
    const fixture = await openOutboxFixture();
    await fixture.enqueueActions(buildAbsenceAction());

    await fixture.enqueueActions(buildAbsenceAction());

    expect(fixture.getAttemptedIds()).toEqual(['item1']);
  });
});

describe('sentItems', () => {
  it('receives an item in the same update that removes it from queuedItems', async () => {
    const fixture = await openOutboxFixture();
    const overlaySizes: number[] = [];
    fixture.outbox.store.subscribe(({ sentItems, queuedItems }) => {
      overlaySizes.push(sentItems.length + queuedItems.length);
    });

    await fixture.enqueueActions(buildStatusAction());

    expect(overlaySizes).toEqual([1, 1]);
  });

  it('holds each item for 5 s', async () => {
    const fixture = await openOutboxFixture();
    await fixture.enqueueActions(buildStatusAction());
    await jest.advanceTimersByTimeAsync(4999);
    await fixture.enqueueActions(buildAbsenceAction());
    expect(fixture.getState().sentItems).toHaveLength(2);

    await jest.advanceTimersByTimeAsync(1);

    expect(fixture.getState().sentItems).toMatchObject([{ id: 'item2' }]);
  });
});

describe('removeItem', () => {
  it('discards the stalled item and sends the next one', async () => {
    const fixture = await openStalledFixture();

    await fixture.outbox.removeItem('item1');
    await flushPromises();

    expect(fixture.getAttemptedIds()).toEqual(['item2']);
    expect(fixture.getState()).toMatchObject({ isStalled: false, queuedItems: [] });
  });

  it('discards only one item on a double tap', async () => {
    const { outbox, services, getState } = await openStalledFixture();
    services.connectivity.setOnline(false);

    await Promise.all([outbox.removeItem('item1'), outbox.removeItem('item1')]);

    expect(getState().queuedItems).toMatchObject([{ id: 'item2' }]);
  });

  it('does not send an item while it is being discarded', async () => {
    const fixture = await openStalledFixture();
    const deletion = createDeferred<void>();
    jest.spyOn(fixture.services.storage, 'removeItem').mockReturnValueOnce(deletion.promise);

    const removal = fixture.outbox.removeItem('item1');
    await flushPromises();
    fixture.services.appLifecycle.emitForeground();
    deletion.resolve();
    await removal;

    expect(fixture.getAttemptedIds()).toEqual(['item2']);
  });

  it('ignores a queued item that is not stalled', async () => {
    const fixture = await openStalledFixture();

    await fixture.outbox.removeItem('item2');

    expect(fixture.getState().queuedItems).toHaveLength(2);
  });

  it('dismisses a refused item', async () => {
    const fixture = await openRefusedFixture();

    await fixture.outbox.removeItem('item1');

    expect(fixture.getState().refusedItems).toEqual([]);
  });

  describe.each([
    ['stalled', openStalledFixture],
    ['refused', openRefusedFixture],
  ])('of a %s item', (_, openFixture) => {
    it('persists across a restart', async () => {
      const fixture = await openFixture();
      await fixture.outbox.removeItem('item1');

      const reopened = await fixture.reopenOutbox();

      expect(reopened.getAttemptedIds()).not.toContain('item1');
      expect(reopened.getState().refusedItems).toEqual([]);
    });

    it('rejects and keeps the item when the deletion fails', async () => {
      const fixture = await openFixture();
      const stateBeforeRemoval = fixture.getState();
      fixture.services.storage.setWriteFailure(true);

      await expect(fixture.outbox.removeItem('item1')).rejects.toThrow('write failure');

      expect(fixture.getState()).toBe(stateBeforeRemoval);
    });
  });
});
