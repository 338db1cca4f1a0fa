import { buildPushDelivery, PUSH_TEXT } from '@/tests/support/pushDeliveries';
import * as logger from 'firebase-functions/logger';
import { sendFcmPushes } from './fcmSender';

const mockSendEach = jest.fn();

jest.mock('firebase-admin/messaging', () => ({ getMessaging: () => ({ sendEach: mockSendEach }) }));
jest.mock('firebase-functions/logger');

const UNREGISTERED_RESPONSE = { error: { code: 'messaging/registration-token-not-registered' } };
const INVALID_RESPONSE = { error: { code: 'messaging/invalid-argument' } };

/** Sends to `token0`, `token1` and so on. */
function sendToDevices(deviceCount: number): Promise<string[]> {
  return sendFcmPushes(
    Array.from({ length: deviceCount }, (_, index) =>
      buildPushDelivery('android', `token${index}`),
    ),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  mockSendEach.mockResolvedValue({ responses: [] });
});

it('sends a high-priority notification on the jobs channel', async () => {
  await sendToDevices(1);

  expect(mockSendEach).toHaveBeenCalledWith([
    {
      token: 'token0',
      notification: PUSH_TEXT,
      data: { kind: 'invitation', jobId: 'job1' },
      android: { priority: 'high', notification: { channelId: 'jobs' } },
    },
  ]);
});

it('omits an undefined jobId from the data', async () => {
  const delivery = buildPushDelivery('android', 'token0', {
    kind: 'absenceDecision',
    jobId: undefined,
  });

  await sendFcmPushes([delivery]);

  const [[message]] = mockSendEach.mock.lastCall;
  expect(message.data).toStrictEqual({ kind: 'absenceDecision' });
});

it.each([
  [0, []],
  [500, [500]],
  [1001, [500, 500, 1]],
])('splits %i deliveries into batches of %j', async (deviceCount, expectedSizes) => {
  await sendToDevices(deviceCount);

  expect(mockSendEach.mock.calls.map(([messages]) => messages.length)).toEqual(expectedSizes);
});

it('returns only the unregistered tokens', async () => {
  mockSendEach.mockResolvedValue({
    responses: [{ success: true }, UNREGISTERED_RESPONSE, INVALID_RESPONSE],
  });

  expect(await sendToDevices(3)).toEqual(['token1']);
});

it('logs the error code of a failed delivery without its token', async () => {
  mockSendEach.mockResolvedValue({ responses: [INVALID_RESPONSE] });

  await sendToDevices(1);

  expect(logger.warn).toHaveBeenCalledWith('FCM deliveries failed', {
    errorCodes: ['messaging/invalid-argument'],
  });
});

it('logs a failed batch and sends the next one', async () => {
  mockSendEach
    .mockRejectedValueOnce(new Error('Connection reset'))
    .mockResolvedValueOnce({ responses: [UNREGISTERED_RESPONSE] });

  expect(await sendToDevices(501)).toEqual(['token500']);
  expect(logger.error).toHaveBeenCalledTimes(1);
});
