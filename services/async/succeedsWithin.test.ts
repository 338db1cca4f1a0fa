import { succeedsWithin } from './succeedsWithin';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('succeedsWithin', () => {
  it('is true for a fulfilled promise, whatever its value', async () => {
    await expect(succeedsWithin(Promise.resolve(false), 1000)).resolves.toBe(true);
  });

  it('is false for a rejected promise', async () => {
    await expect(succeedsWithin(Promise.reject(new Error('Request failed')), 1000)).resolves.toBe(
      false,
    );
  });

  it('is false for a promise that is pending at the timeout', async () => {
    const result = succeedsWithin(new Promise(() => undefined), 1000);

    jest.advanceTimersByTime(1000);

    await expect(result).resolves.toBe(false);
  });

  it('clears its timer', async () => {
    await succeedsWithin(Promise.resolve(), 1000);

    expect(jest.getTimerCount()).toBe(0);
  });
});
