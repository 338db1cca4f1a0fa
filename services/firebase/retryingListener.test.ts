import { startRetryingListener } from './retryingListener';

function startListener() {
  const subscriptions: { scheduleRetry: () => void; unsubscribe: jest.Mock }[] = [];
  const listener = startRetryingListener((scheduleRetry) => {
    const unsubscribe = jest.fn();
    subscriptions.push({ scheduleRetry, unsubscribe });
    return unsubscribe;
  });
  return { listener, subscriptions, emitError: () => subscriptions.at(-1)?.scheduleRetry() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startRetryingListener', () => {
  it('doubles the retry delay from 2 to at most 60 seconds', () => {
    const { subscriptions, emitError } = startListener();

    for (const [index, delaySeconds] of [2, 4, 8, 16, 32, 60, 60].entries()) {
      emitError();
      jest.advanceTimersByTime(delaySeconds * 1000 - 1);
      expect(subscriptions).toHaveLength(index + 1);
      jest.advanceTimersByTime(1);
      expect(subscriptions).toHaveLength(index + 2);
    }
  });

  it('replaces the scheduled retry with retryNow', () => {
    const { listener, subscriptions, emitError } = startListener();
    emitError();

    listener.retryNow();

    expect(subscriptions).toHaveLength(2);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('ignores retryNow without an error', () => {
    const { listener, subscriptions } = startListener();

    listener.retryNow();

    expect(subscriptions).toHaveLength(1);
  });

  it('unsubscribes from the latest subscription', () => {
    const { listener, subscriptions, emitError } = startListener();
    emitError();
    listener.retryNow();

    listener.unsubscribe();

    expect(subscriptions[1]?.unsubscribe).toHaveBeenCalled();
  });

  it('does not retry after unsubscribe', () => {
    const { listener, subscriptions, emitError } = startListener();
    emitError();

    listener.unsubscribe();
    jest.runAllTimers();

    expect(subscriptions).toHaveLength(1);
  });
});
