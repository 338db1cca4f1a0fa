import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Stops Expo, the Firebase CLI and firebase-admin from contacting outside hosts. */
export function applyOfflineEnvironment(): void {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  });
}

/** Runs an installed package's command in this terminal and returns its exit code. */
export async function runPackageCommand(
  command: string,
  args: string[],
  abortSignal: AbortSignal,
): Promise<number> {
  abortSignal.throwIfAborted();
  const executablePath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', command);
  const child = spawn(executablePath, args, { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' });
  abortSignal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
