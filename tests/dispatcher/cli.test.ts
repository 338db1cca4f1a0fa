import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { assertEmulatorsRunning } from '@/dev/dispatcher/connection';
import { FIRESTORE_PORT, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { assertPortAvailable } from '@/dev/scripts/ports';

async function findUnusedPort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

describe('npm run dispatcher', () => {
  it('prints a failure as one line and exits with code 1', () => {
    const result = spawnSync(
      'npm',
      ['run', '--silent', 'dispatcher', '--', 'show-job', 'unknown'],
      { encoding: 'utf8' },
    );

    expect(result).toMatchObject({
      status: 1,
      stderr: 'Error: No document with ID "unknown" exists in jobs\n',
    });
  });

  it('says how to start the emulators when they are not running', async () => {
    await expect(assertEmulatorsRunning([await findUnusedPort()])).rejects.toThrow(
      'npm run emulators',
    );
  });
});

describe('the port check of the scripts', () => {
  it('names an occupied port and the server that needs it', async () => {
    await expect(assertPortAvailable(FIRESTORE_PORT, 'the Firestore emulator')).rejects.toThrow(
      'Port 8080, which the Firestore emulator needs, is in use',
    );
  });
});
