import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { createCrashReporter } from './crashReporter';
import type { CrashReporter } from './types';

// Loading the SDK starts a clean-up interval, which would keep the Jest worker alive.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

// These tests run the real SDK and replace only `fetch`, so they assert what leaves the phone.
const fetchMock = jest.spyOn(globalThis, 'fetch');

async function readSentEvents(): Promise<Sentry.Event[]> {
  await Sentry.flush();
  // An envelope has three lines: its header, the item's header and the event.
  return fetchMock.mock.calls.map(([, request]) =>
    JSON.parse(String(request?.body).split('\n')[2] ?? ''),
  );
}

beforeEach(() => {
  fetchMock.mockClear().mockResolvedValue(new Response());
});

describe('without a DSN', () => {
  it('neither starts Sentry nor sends a report', async () => {
    const previousClient = Sentry.getClient();

    createCrashReporter({ dsn: '', release: 'app@1.0.0' }).reportError(new Error('Failed'));

    expect(Sentry.getClient()).toBe(previousClient);
    expect(await readSentEvents()).toEqual([]);
  });
});

describe('with a DSN', () => {
  const defaultErrorHandler = jest.fn();
  let crashReporter: CrashReporter;

  beforeAll(() => {
    // In development mode the SDK also sends each stack trace to Metro.
    Object.assign(globalThis, { __DEV__: false });
    ErrorUtils.setGlobalHandler(defaultErrorHandler);
    crashReporter = createCrashReporter({
      dsn: 'https://key@sentry.invalid/1',
      release: 'app@1.0.0',
    });
  });

  it('sends a reported error with its tags and the release', async () => {
    crashReporter.reportError(new Error('Outbox item failed'), { type: 'status', attempts: 5 });

    expect(await readSentEvents()).toMatchObject([
      {
        release: 'app@1.0.0',
        tags: { type: 'status', attempts: '5' },
        exception: { values: [{ value: 'Outbox item failed' }] },
      },
    ]);
  });

  it('sends an unhandled error before the app terminates', async () => {
    ErrorUtils.getGlobalHandler()(new Error('Render failed'), true);

    await waitFor(() => expect(defaultErrorHandler).toHaveBeenCalled());

    expect(fetchMock).toHaveBeenCalledTimes(1);
    expect(await readSentEvents()).toMatchObject([{ level: 'fatal' }]);
  });

  it.each([
    ['a message', new Error('No document to update: workers/lovelace')],
    ['a cause', new Error('Sign-in failed', { cause: new Error('Unknown lovelace@example.com') })],
    ['a thrown string', 'Cannot read workers/lovelace'],
    ['a thrown object', { signerName: 'lovelace' }],
  ])('sends no personal data from %s', async (_, error) => {
    crashReporter.reportError(error);

    const events = await readSentEvents();
    expect(events).toHaveLength(1);
    expect(JSON.stringify(events)).not.toContain('lovelace');
  });

  it('sends no breadcrumbs and no user', async () => {
    Sentry.addBreadcrumb({ category: 'console', message: 'Signed in as lovelace' });
    Sentry.setUser({ username: 'lovelace' });

    crashReporter.reportError(new Error('List failed'));

    const events = await readSentEvents();
    expect(events).toHaveLength(1);
    expect(JSON.stringify(events)).not.toContain('lovelace');
  });

  it('drops a report while Sentry is unreachable and sends the next one', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    crashReporter.reportError(new Error('First failure'));
    await Sentry.flush();
    fetchMock.mockClear();

    crashReporter.reportError(new Error('Second failure'));

    expect(await readSentEvents()).toMatchObject([
      { exception: { values: [{ value: 'Second failure' }] } },
    ]);
  });
});
