import { once } from 'node:events';
import { connect } from 'node:net';
import { LOOPBACK_HOST } from '../emulatorSettings';

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortAvailable(port: number, serverName: string): Promise<void> {
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port}, which ${serverName} needs, is in use. Stop the process that listens on it, ` +
        'for example another "npm run dev".',
    );
  }
}
