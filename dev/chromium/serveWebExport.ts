import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { context } from 'esbuild';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { applyOfflineEnvironment, REPOSITORY_DIRECTORY } from '../scripts/processes';

interface WebServer {
  url: string;
  stop: () => Promise<void>;
}

/** Exports the dev entry in production mode and serves it on a free loopback port. */
export async function serveWebExport(): Promise<WebServer> {
  applyOfflineEnvironment();
  const expoPath = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/expo');
  const expoArgs = ['export', '--platform', 'web', '--output-dir', 'dist', 'dev'];
  await promisify(execFile)(expoPath, expoArgs, { cwd: REPOSITORY_DIRECTORY });

  const server = await context({});
  const servedir = path.join(REPOSITORY_DIRECTORY, 'dev/dist');
  const { port } = await server.serve({ servedir, host: LOOPBACK_HOST, port: 0 });
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.dispose() };
}
