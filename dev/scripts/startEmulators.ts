import { once } from 'node:events';
import {
  AUTH_PORT,
  FIRESTORE_PORT,
  FUNCTIONS_PORT,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../emulatorSettings';
import { runMain } from './runMain';
import { runWithEmulators } from './runWithEmulators';

runMain(() =>
  runWithEmulators(async (abortSignal) => {
    console.log(
      `All emulators ready for project ${PROJECT_ID} on ${LOOPBACK_HOST}: Auth ${AUTH_PORT}, ` +
        `Firestore ${FIRESTORE_PORT}, Functions ${FUNCTIONS_PORT}. Ctrl-C stops them.`,
    );
    await once(abortSignal, 'abort');
  }),
);
