import { build } from 'esbuild';
import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT } from '../emulatorSettings';
import { printLogTail, spawnEmulators } from './emulatorProcess';
import { assertPortAvailable } from './ports';
import { assertJavaInstalled, findFirebaseCli } from './prerequisites';
import { applyOfflineEnvironment, REPOSITORY_DIRECTORY } from './processes';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

async function bundleFunctions(): Promise<void> {
  await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
}

/**
 * Starts empty emulators, runs `task`, and stops them again. `abortSignal` aborts on Ctrl-C or
 * SIGTERM; the task must then settle.
 */
export async function runWithEmulators<Result>(
  task: (abortSignal: AbortSignal) => Promise<Result>,
  { shouldServeLan = false } = {},
): Promise<Result> {
  applyOfflineEnvironment();
  const cliPath = findFirebaseCli();
  assertJavaInstalled();
  await assertPortAvailable(AUTH_PORT, 'the Auth emulator');
  await assertPortAvailable(FIRESTORE_PORT, 'the Firestore emulator');
  await assertPortAvailable(FUNCTIONS_PORT, 'the Functions emulator');
  await bundleFunctions();

  console.log('Starting the Firebase emulators (log: emulators.log)');
  const emulators = await spawnEmulators(cliPath, shouldServeLan);
  const controller = new AbortController();
  const abortTask = (signal: NodeJS.Signals): void => {
    if (controller.signal.aborted) return;
    console.log(`Received ${signal}; stopping after the current step`);
    controller.abort(new Error(`Interrupted by ${signal}`));
  };
  for (const signal of STOP_SIGNALS) process.on(signal, abortTask);
  try {
    await emulators.waitUntilReady();
    controller.signal.throwIfAborted();
    return await task(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) await printLogTail();
    throw error;
  } finally {
    console.log('Stopping the Firebase emulators');
    await emulators.stop();
    for (const signal of STOP_SIGNALS) process.off(signal, abortTask);
  }
}
