import { getWorkerKeyPrefix } from '@/services/storage/storageKeys';
import { buildDate, buildInstant } from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildCancellationAction,
  buildNoShowAction,
  buildSignatureAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';
import {
  createFakeOutboxServices,
  openOfflineFixture,
  openOutboxFixture,
  openRefusedFixture,
  type OutboxFixture,
  REFUSED,
  restoreConnection,
} from '@/tests/support/outbox/outboxFixture';

/** Opens an offline outbox that holds `item1` to `item<itemCount>`. */
async function openQueuedFixture(itemCount: number): Promise<OutboxFixture> {
  const fixture = await openOfflineFixture();
  await fixture.enqueueActions(
    ...Array.from({ length: itemCount }, (_, index) => buildAbsenceAction({ note: `${index}` })),
  );
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('restart', () => {
  it('restores every item type unchanged', async () => {
    const fixture = await openOfflineFixture();
    const actions = [
      buildAnswerAction(),
      buildStatusAction(),
      buildTimeEntryAction(),
      buildNoShowAction(),
      buildSignatureAction(),
      buildAbsenceAction(),
      buildCancellationAction('item6'),
    ];
    await fixture.enqueueActions(...actions);

    const reopened = await fixture.reopenOutbox();

    expect(reopened.getState().queuedItems).toMatchObject(actions);
  });

  it('sends a status with its tap time', async () => {
    const fixture = await openOfflineFixture();
    const at = buildInstant('07:55');
    await fixture.enqueueActions(buildStatusAction({ at }));

    fixture.services.clock.getNow = () => buildDate('09:00');
    const reopened = await fixture.reopenOutbox();
    await restoreConnection(reopened);

    expect(reopened.sendItem.mock.calls).toMatchObject([[{ payload: { at } }]]);
  });

  it('orders by sequence number, not by the clock or the key listing', async () => {
    const firstLaunch = await openQueuedFixture(11);
    const { storage, clock } = firstLaunch.services;
    const secondLaunch = await firstLaunch.reopenOutbox();
    clock.getNow = () => buildDate('03:00');
    await secondLaunch.enqueueActions(buildStatusAction());
    const reversedKeys = [...(await storage.getAllKeys())].reverse();
    jest.spyOn(storage, 'getAllKeys').mockResolvedValue(reversedKeys);

    const thirdLaunch = await secondLaunch.reopenOutbox();

    expect(thirdLaunch.getState().queuedItems).toEqual(secondLaunch.getState().queuedItems);
  });

  it('keeps a refusal visible without sending the item again', async () => {
    const fixture = await openRefusedFixture();

    const reopened = await fixture.reopenOutbox();

    expect(reopened.getState().refusedItems).toMatchObject([
      { refusal: { reason: 'jobCancelled' } },
    ]);
    expect(reopened.sendItem).not.toHaveBeenCalled();
  });

  it('neither shows nor sends the items of another worker', async () => {
    const fixture = await openQueuedFixture(1);

    const otherFixture = await fixture.reopenOutbox('member2');
    await restoreConnection(otherFixture);

    expect(otherFixture.getState().queuedItems).toEqual([]);
    expect(otherFixture.sendItem).not.toHaveBeenCalled();
  });

  it('rejects when the keys cannot be listed', async () => {
    const services = createFakeOutboxServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Database is locked'));

    await expect(openOutboxFixture(services)).rejects.toThrow('Database is locked');
  });
});

describe('unreadable item', () => {
  it.each([
    ['truncated JSON', '{"type":"absence","payload":{"note":"Surgery'],
    ['an unknown type', '{"type":"expense"}'],
  ])('with %s is counted and kept, and blocks nothing', async (_, storedValue) => {
    const services = createFakeOutboxServices();
    const key = `${getWorkerKeyPrefix('member', 'outbox')}000000000000_item1`;
    await services.storage.setItem(key, storedValue);

    const fixture = await openOutboxFixture(services);
    await fixture.enqueueActions(buildStatusAction());

    expect(fixture.getState()).toMatchObject({ unreadableCount: 1, sentItems: [{ id: 'item1' }] });
    expect(await services.storage.getItem(key)).toBe(storedValue);
  });

  it('is reported and skipped when getItem rejects', async () => {
    const fixture = await openQueuedFixture(2);
    const error = new Error('Row too big');
    jest.spyOn(fixture.services.storage, 'getItem').mockRejectedValueOnce(error);

    const reopened = await fixture.reopenOutbox();

    expect(reopened.getState()).toMatchObject({
      unreadableCount: 1,
      queuedItems: [{ id: 'item2' }],
    });
    expect(fixture.services.crashReporter.reports).toMatchObject([{ error }]);
  });
});

describe('write failure', () => {
  it('deletes a partially written batch', async () => {
    const fixture = await openOfflineFixture();
    const { storage } = fixture.services;
    const { multiSet } = storage;
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await multiSet(entries.slice(0, 1));
      throw new Error('Disk full');
    });

    const result = fixture.enqueueActions(buildStatusAction(), buildAbsenceAction());

    await expect(result).rejects.toThrow('Disk full');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('continues sending when a sent item cannot be deleted', async () => {
    const fixture = await openQueuedFixture(2);
    fixture.services.storage.setWriteFailure(true);

    await restoreConnection(fixture);

    expect(fixture.getState().sentItems).toMatchObject([{ id: 'item1' }, { id: 'item2' }]);
  });

  it('repeats a failed deletion with the next one', async () => {
    const fixture = await openQueuedFixture(2);
    const { storage } = fixture.services;
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Disk full'));

    await restoreConnection(fixture);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('sends no later item until the refusal is stored', async () => {
    const fixture = await openQueuedFixture(2);
    fixture.sendItem.mockResolvedValueOnce(REFUSED).mockResolvedValueOnce(REFUSED);
    jest.spyOn(fixture.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await restoreConnection(fixture);
    await jest.runAllTimersAsync();

    expect(fixture.getAttemptedIds()).toEqual(['item1', 'item1', 'item2']);
    expect(fixture.getState().refusedItems).toMatchObject([{ id: 'item1' }]);
  });
});

it('drains with one single-key deletion per item and no other storage access', async () => {
  const fixture = await openQueuedFixture(200);
  const { storage } = fixture.services;
  const multiRemove = jest.spyOn(storage, 'multiRemove');
  const otherMethods = ['getAllKeys', 'getItem', 'setItem', 'multiSet'] as const;
  const otherSpies = otherMethods.map((method) => jest.spyOn(storage, method));

  await restoreConnection(fixture);

  expect(multiRemove.mock.calls.map(([keys]) => keys.length)).toEqual(Array(200).fill(1));
  for (const spy of otherSpies) expect(spy).not.toHaveBeenCalled();
});
