import { buildPushDelivery } from '@/tests/support/pushDeliveries';
import * as logger from 'firebase-functions/logger';
import { sendApnsPushes } from './apnsSender';
import { sendFcmPushes } from './fcmSender';
import { createPlatformPushSender, PUSH_SECRETS } from './platformPushSender';

jest.mock('./apnsSender', () => ({ sendApnsPushes: jest.fn() }));
jest.mock('./fcmSender', () => ({ sendFcmPushes: jest.fn() }));
jest.mock('firebase-functions/logger');

const ANDROID_DELIVERY = buildPushDelivery('android', 'androidToken');
const IOS_DELIVERY = buildPushDelivery('ios', 'iosToken');
const REQUIRED_PARAMETERS = {
  APNS_PRIVATE_KEY: 'key contents',
  APNS_KEY_ID: 'KEY1',
  APNS_TEAM_ID: 'TEAM1',
  APNS_BUNDLE_ID: 'com.example.app',
};

function setParameters(overrides: Record<string, string> = {}): void {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...REQUIRED_PARAMETERS, ...overrides });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(sendFcmPushes).mockResolvedValue(['androidToken']);
  jest.mocked(sendApnsPushes).mockResolvedValue(['iosToken']);
  setParameters();
});
afterEach(() => jest.restoreAllMocks());

it('routes each delivery to its platform', async () => {
  await createPlatformPushSender().sendPushes([IOS_DELIVERY, ANDROID_DELIVERY]);

  expect(sendFcmPushes).toHaveBeenCalledWith([ANDROID_DELIVERY]);
  expect(sendApnsPushes).toHaveBeenCalledWith([IOS_DELIVERY], expect.anything());
});

it('combines the unregistered tokens of both platforms', async () => {
  const result = await createPlatformPushSender().sendPushes([IOS_DELIVERY, ANDROID_DELIVERY]);

  expect(result).toEqual({ unregisteredTokens: ['androidToken', 'iosToken'] });
});

it('reads the APNs parameters at send time and defaults to production', async () => {
  const sender = createPlatformPushSender();
  setParameters({ APNS_KEY_ID: 'KEY2' });

  await sender.sendPushes([IOS_DELIVERY]);

  expect(sendApnsPushes).toHaveBeenCalledWith([IOS_DELIVERY], {
    bundleId: 'com.example.app',
    providerOptions: {
      production: true,
      token: { key: Buffer.from('key contents'), keyId: 'KEY2', teamId: 'TEAM1' },
    },
  });
});

it('selects the sandbox when APNS_USE_SANDBOX is true', async () => {
  setParameters({ APNS_USE_SANDBOX: 'true' });

  await createPlatformPushSender().sendPushes([IOS_DELIVERY]);

  expect(jest.mocked(sendApnsPushes).mock.lastCall?.[1].providerOptions.production).toBe(false);
});

it.each(Object.keys(REQUIRED_PARAMETERS))('skips only iOS when %s is empty', async (name) => {
  setParameters({ [name]: '' });

  await createPlatformPushSender().sendPushes([IOS_DELIVERY, ANDROID_DELIVERY]);

  expect(sendApnsPushes).not.toHaveBeenCalled();
  expect(sendFcmPushes).toHaveBeenCalledWith([ANDROID_DELIVERY]);
  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('Skipped 1 iOS deliveries'));
});

it('logs nothing about APNs when no delivery is for iOS', async () => {
  setParameters({ APNS_KEY_ID: '' });

  await createPlatformPushSender().sendPushes([ANDROID_DELIVERY]);

  expect(logger.warn).not.toHaveBeenCalled();
});

it('declares the APNs key as the only secret', () => {
  expect(PUSH_SECRETS.map((secret) => secret.name)).toEqual(['APNS_PRIVATE_KEY']);
});
