import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import type { ApnsSettings } from './apnsSender';

// `firebase deploy` requires every declared secret to exist, so a deployment without an iOS app
// stores a placeholder here and leaves the string parameters empty.
export const APNS_PRIVATE_KEY = defineSecret('APNS_PRIVATE_KEY');

const APNS_KEY_ID = defineString('APNS_KEY_ID', {
  default: '',
  description: 'ID of the APNs authentication key. Leave empty to skip iOS pushes.',
});
const APNS_TEAM_ID = defineString('APNS_TEAM_ID', {
  default: '',
  description: 'ID of the Apple Developer team that owns the key.',
});
const APNS_BUNDLE_ID = defineString('APNS_BUNDLE_ID', {
  default: '',
  description: 'Bundle identifier of the iOS app.',
});
const APNS_USE_SANDBOX = defineBoolean('APNS_USE_SANDBOX', {
  default: false,
  description: 'True when the iOS app is signed with a development profile.',
});

/** Returns null when a parameter is empty. Parameters have values only inside an invocation. */
export function readApnsSettings(): ApnsSettings | null {
  const privateKey = APNS_PRIVATE_KEY.value();
  const keyId = APNS_KEY_ID.value();
  const teamId = APNS_TEAM_ID.value();
  const bundleId = APNS_BUNDLE_ID.value();
  if (!privateKey || !keyId || !teamId || !bundleId) return null;

  // node-apn opens a string without a PEM header as a file path and quotes it in the error.
  const token = { key: Buffer.from(privateKey), keyId, teamId };
  return { bundleId, providerOptions: { token, production: !APNS_USE_SANDBOX.value() } };
}
