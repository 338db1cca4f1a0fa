import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { AUTH_PORT, FIRESTORE_PORT, LOOPBACK_HOST, PROJECT_ID } from '../emulatorSettings';
import { isPortInUse } from '../scripts/ports';

/** The Admin SDK clients of the stand-in dispatch tool. */
export interface Dispatcher {
  firestore: Firestore;
  auth: Auth;
}

/** Always connects to the local emulators, whatever credentials the environment holds. */
export function connectDispatcher(projectId: `demo-${string}` = PROJECT_ID): Dispatcher {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${FIRESTORE_PORT}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${AUTH_PORT}`;

  const existingApp = getApps().find(({ name }) => name === projectId);
  const app = existingApp ?? initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  if (!existingApp) firestore.settings({ ignoreUndefinedProperties: true });
  return { firestore, auth: getAuth(app) };
}

/** Without this check, the Admin SDK retries a refused connection for minutes. */
export async function assertEmulatorsRunning(ports = [FIRESTORE_PORT, AUTH_PORT]): Promise<void> {
  for (const port of ports) {
    if (!(await isPortInUse(port))) {
      throw new Error(
        `No emulator is running on ${LOOPBACK_HOST}:${port}. ` +
          'Start "npm run dev" or "npm run emulators" first.',
      );
    }
  }
}
