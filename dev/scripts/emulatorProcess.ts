import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import emulatorConfig from '@/firebase.dev.json';
import { PROJECT_ID } from '../emulatorSettings';
import { REPOSITORY_DIRECTORY } from './processes';
import { waitUntil } from './waitUntil';

const CONFIG_PATH = path.join(REPOSITORY_DIRECTORY, 'firebase.dev.json');
// The CLI resolves paths against the directory of its config file, so this copy is beside it.
const LAN_CONFIG_PATH = path.join(REPOSITORY_DIRECTORY, 'firebase.lan.json');
const CLI_SETTINGS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.firebase');
const LOG_PATH = path.join(REPOSITORY_DIRECTORY, 'emulators.log');
const LOG_TAIL_LINE_COUNT = 30;
const STARTUP_TIMEOUT_MS = 300_000;
const READY_LOG_TEXT = 'Running script:';
const FUNCTIONS_LOADED_LOG_TEXT = 'Loaded functions definitions';

// The CLI shuts the emulators down when this script exits, which it does when its stdin closes.
// That also happens when the parent process is killed, so no Java process outlives it.
const KEEP_ALIVE_SCRIPT = 'node --eval "process.stdin.resume()"';

async function writeLanConfig(): Promise<void> {
  const config = structuredClone(emulatorConfig);
  const { auth, firestore, functions } = config.emulators;
  for (const emulator of [auth, firestore, functions]) emulator.host = '0.0.0.0';
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
}

/** A recent timestamp makes the CLI skip its message-of-the-day request. */
async function writeCliSettings(): Promise<void> {
  const directory = path.join(CLI_SETTINGS_DIRECTORY, 'configstore');
  const settings = { motd: { fetched: Date.now() } };
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'firebase-tools.json'), JSON.stringify(settings));
}

function readLog(): Promise<string> {
  return readFile(LOG_PATH, 'utf8');
}

export async function printLogTail(): Promise<void> {
  const lines = (await readLog()).trimEnd().split('\n').slice(-LOG_TAIL_LINE_COUNT);
  console.error([`Last lines of ${LOG_PATH}:`, ...lines].join('\n'));
}

interface EmulatorProcess {
  waitUntilReady: () => Promise<void>;
  stop: () => Promise<void>;
}

export async function spawnEmulators(
  cliPath: string,
  shouldServeLan: boolean,
): Promise<EmulatorProcess> {
  await writeCliSettings();
  if (shouldServeLan) await writeLanConfig();
  const configPath = shouldServeLan ? LAN_CONFIG_PATH : CONFIG_PATH;
  const options = [
    `--project=${PROJECT_ID}`,
    `--config=${configPath}`,
    '--only=auth,firestore,functions',
  ];

  const logFile = await open(LOG_PATH, 'w');
  const child = spawn(cliPath, ['emulators:exec', ...options, KEEP_ALIVE_SCRIPT], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      // In a run of minutes, Java's optimizing compiler costs more CPU time than it saves.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1',
      ...process.env,
      // Without a limit, the emulator spawns a process per concurrent request.
      FUNCTIONS_EMULATOR_PARALLEL: '2',
      XDG_CONFIG_HOME: CLI_SETTINGS_DIRECTORY,
    },
    stdio: ['pipe', logFile.fd, logFile.fd],
    // Keeps Ctrl-C away from the CLI, which abandons the Java process on a second signal.
    detached: true,
  });
  const exitPromise = once(child, 'exit');
  await logFile.close();

  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;

  return {
    async waitUntilReady() {
      await waitUntil(
        'the emulators are ready',
        async () => hasExited() || (await readLog()).includes(READY_LOG_TEXT),
        STARTUP_TIMEOUT_MS,
      ).finally(() => rm(LAN_CONFIG_PATH, { force: true }));
      if (hasExited()) throw new Error(`The Firebase CLI exited with code ${child.exitCode}`);
      if (!(await readLog()).includes(FUNCTIONS_LOADED_LOG_TEXT)) {
        throw new Error('The Functions emulator could not load dev/functions');
      }
    },
    async stop() {
      child.stdin?.destroy();
      await exitPromise;
    },
  };
}
