import { generateKeyPairSync } from 'node:crypto';
import { type ApnsServer, startApnsServer } from '@/tests/support/apnsServer';
import { buildPushDelivery, PUSH_TEXT } from '@/tests/support/pushDeliveries';
import * as logger from 'firebase-functions/logger';
import { sendApnsPushes } from './apnsSender';

jest.mock('firebase-functions/logger');

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SIGNING_KEY = Buffer.from(privateKey.export({ type: 'pkcs8', format: 'pem' }));

describe('sendApnsPushes', () => {
  let server: ApnsServer;

  function sendToTokens(tokens: string[], key = SIGNING_KEY): Promise<string[]> {
    const deliveries = tokens.map((token) => buildPushDelivery('ios', token));
    return sendApnsPushes(deliveries, {
      bundleId: 'com.example.app',
      providerOptions: {
        ...server.connectionOptions,
        token: { key, keyId: 'KEY1', teamId: 'TEAM1' },
      },
    });
  }

  beforeEach(async () => {
    jest.clearAllMocks();
    server = await startApnsServer();
  });
  afterEach(() => server.stop());

  it('sends the text as an alert and the tap data in a top-level body', async () => {
    await sendToTokens(['token1']);

    expect(server.requests.map((request) => request.payload)).toEqual([
      { aps: { alert: PUSH_TEXT, sound: 'default' }, body: { kind: 'invitation', jobId: 'job1' } },
    ]);
  });

  it('addresses the device and the app with a provider token', async () => {
    await sendToTokens(['token1']);

    expect(server.requests[0]?.headers).toMatchObject({
      ':path': '/3/device/token1',
      'apns-topic': 'com.example.app',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      authorization: expect.stringMatching(/^bearer [\w-]+\.[\w-]+\.[\w-]+$/),
    });
  });

  it('delivers to each of 600 devices once', async () => {
    const tokens = Array.from({ length: 600 }, (_, index) => `token${index}`).sort();

    await sendToTokens(tokens);

    expect(server.requests.map((request) => request.token).sort()).toEqual(tokens);
    expect(logger.warn).not.toHaveBeenCalled();
  });

  it('returns only the tokens that are answered with status 410', async () => {
    server.errorsByToken.set('unregistered', { status: 410, reason: 'Unregistered' });
    server.errorsByToken.set('sandbox', { status: 400, reason: 'BadDeviceToken' });
    server.errorsByToken.set('throttled', { status: 429, reason: 'TooManyRequests' });

    const unregisteredTokens = await sendToTokens([
      'valid',
      'unregistered',
      'sandbox',
      'throttled',
    ]);

    expect(unregisteredTokens).toEqual(['unregistered']);
  });

  it('logs the reason of a failed delivery without its token', async () => {
    server.errorsByToken.set('token1', { status: 400, reason: 'BadDeviceToken' });

    await sendToTokens(['token1']);

    expect(logger.warn).toHaveBeenCalledWith('APNs deliveries failed', {
      reasons: ['BadDeviceToken'],
    });
  });

  it('delivers the other pushes when a token is malformed', async () => {
    await sendToTokens(['line\nbreak', 'two words', 'valid']);

    expect(server.requests.map((request) => request.token)).toContain('valid');
  });

  it('logs and resolves when the server is unreachable', async () => {
    await server.stop();

    expect(await sendToTokens(['token1'])).toEqual([]);
    expect(logger.warn).toHaveBeenCalledTimes(1);
  });

  it('logs and resolves when the signing key is invalid', async () => {
    expect(await sendToTokens(['token1'], Buffer.from('none'))).toEqual([]);
    expect(logger.error).toHaveBeenCalledTimes(1);
  });
});
