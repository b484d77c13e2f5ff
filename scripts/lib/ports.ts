import {createServer} from 'node:net';
import {getServicePorts, LOOPBACK_HOST} from '../../dev/emulators';
import {createEmulatorConfig} from './emulatorConfig';
import {ScriptError} from './runScript';

const TEST_PORT_OFFSETS = [100, 200, 300, 400, 500];

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

async function findBusyPort(portOffset: number): Promise<number | undefined> {
  const {media, preview} = getServicePorts(portOffset);
  for (const port of [preview, media, ...createEmulatorConfig(portOffset).ports]) {
    if (!(await isPortFree(port))) {
      return port;
    }
  }
  return undefined;
}

export async function assertPortsFree(portOffset: number): Promise<void> {
  const busyPort = await findBusyPort(portOffset);
  if (busyPort !== undefined) {
    throw new ScriptError(
      `Port ${busyPort} is in use. Stop the process that listens on it (lsof -i :${busyPort}).`,
    );
  }
}

/** Returns an offset whose ports are all free. Offset 0 is reserved for `npm run dev`. */
export async function findFreePortOffset(): Promise<number> {
  for (const portOffset of TEST_PORT_OFFSETS) {
    if ((await findBusyPort(portOffset)) === undefined) {
      return portOffset;
    }
  }
  throw new ScriptError(`Each port offset (${TEST_PORT_OFFSETS.join(', ')}) has a port in use.`);
}
