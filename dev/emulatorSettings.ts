// The ports repeat firebase.dev.json, which the Firebase CLI reads.
export const PROJECT_ID = 'demo-staff-dispatch';
export const LOOPBACK_HOST = '127.0.0.1';
export const AUTH_PORT = 9099;
export const FIRESTORE_PORT = 8080;
export const FUNCTIONS_PORT = 5001;
export const EMULATOR_URL_PATTERN = new RegExp(
  `:(${AUTH_PORT}|${FIRESTORE_PORT}|${FUNCTIONS_PORT})/`,
);

/** The fake PushSender adds `{token, platform, message}` documents; the fake gateway reads them. */
export const FAKE_PUSH_COLLECTION = 'devPushMessages';
