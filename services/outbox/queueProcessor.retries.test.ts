import { buildAbsenceAction, buildStatusAction } from '@/tests/support/outbox/actionBuilders';
import {
  FAILED,
  openOutboxFixture,
  openStalledFixture,
  type OutboxFixture,
  startRequest,
} from '@/tests/support/outbox/outboxFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('failure', () => {
  it('counts one attempt after 30 s without a response', async () => {
    const fixture = await openOutboxFixture();
    await startRequest(fixture);

    await jest.advanceTimersByTimeAsync(29_999);
    expect(fixture.getState().queuedItems[0]?.attempts).toBe(0);

    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.getState().queuedItems[0]?.attempts).toBe(1);
  });

  it.each([
    { random: 0, expectedOffsetsMs: [0, 1000, 3000, 7000, 15_000] },
    { random: 0.5, expectedOffsetsMs: [0, 1500, 4500, 10_500, 22_500] },
  ])(
    'makes five attempts with exponential backoff and a jitter of $random',
    async ({ random, expectedOffsetsMs }) => {
      const fixture = await openOutboxFixture();
      const startMs = jest.now();
      const offsetsMs: number[] = [];
      jest.spyOn(Math, 'random').mockReturnValue(random);
      fixture.sendItem.mockImplementation(() => {
        offsetsMs.push(jest.now() - startMs);
        return Promise.resolve(FAILED);
      });

      await fixture.enqueueActions(buildStatusAction());
      await jest.runAllTimersAsync();

      expect(offsetsMs).toEqual(expectedOffsetsMs);
    },
  );

  it('keeps the retry delay when another item is enqueued', async () => {
    const fixture = await openOutboxFixture();
    fixture.sendItem.mockResolvedValueOnce(FAILED);
    await fixture.enqueueActions(buildStatusAction());

    await fixture.enqueueActions(buildAbsenceAction());

    expect(fixture.getAttemptedIds()).toEqual(['item1']);
  });
});

describe('after five failed attempts', () => {
  it('keeps the item and blocks the queue behind it', async () => {
    const fixture = await openStalledFixture();

    await fixture.enqueueActions(buildStatusAction());

    expect(fixture.sendItem).not.toHaveBeenCalled();
    expect(fixture.getState()).toMatchObject({
      isStalled: true,
      queuedItems: [{ attempts: 5 }, { attempts: 0 }, { attempts: 0 }],
    });
  });

  it('reports only the type, the error code and the attempt count', async () => {
    const { services } = await openStalledFixture();

    expect(services.crashReporter.reports).toEqual([
      {
        error: new Error('Outbox item of type "timeEntry" failed with functions/internal'),
        tags: { itemType: 'timeEntry', errorCode: 'functions/internal', attempts: 5 },
      },
    ]);
  });

  it.each<[string, (fixture: OutboxFixture) => void]>([
    ['Retry', ({ outbox }) => outbox.retrySending()],
    ['a return to the foreground', ({ services }) => services.appLifecycle.emitForeground()],
    [
      'a reconnect',
      ({ services }) => {
        services.connectivity.setOnline(false);
        services.connectivity.setOnline(true);
      },
    ],
  ])('starts five more on %s', async (_, triggerRetry) => {
    const fixture = await openStalledFixture();
    fixture.sendItem.mockResolvedValue(FAILED);

    triggerRetry(fixture);
    expect(fixture.getState().isStalled).toBe(false);

    await jest.runAllTimersAsync();
    expect(fixture.getAttemptedIds()).toEqual(Array(5).fill('item1'));
  });

  it('resumes on the next launch', async () => {
    const fixture = await openStalledFixture();

    const reopened = await fixture.reopenOutbox();

    expect(reopened.getAttemptedIds()).toEqual(['item1', 'item2']);
  });
});
