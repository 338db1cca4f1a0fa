import { spawnSync } from 'node:child_process';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findFirebaseCli(): string {
  const path = which.sync('firebase', { nothrow: true });
  if (path) return path;
  throw new Error('The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14');
}

/** Runs the command, because macOS has a `java` stub on PATH when no runtime is installed. */
export function assertJavaInstalled(): void {
  if (spawnSync('java', ['-version']).status === 0) return;
  throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
}

export function findChromium(): string {
  const configuredPath = String(process.env.CHROMIUM_PATH ?? '');
  const commands = configuredPath ? [configuredPath] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const path = which.sync(command, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    `Chromium was not found (tried ${commands.join(', ')}). ` +
      'Install it, or set CHROMIUM_PATH to its executable.',
  );
}
