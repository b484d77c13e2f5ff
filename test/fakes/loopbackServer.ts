import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Express} from 'express';

/** Serves `app` on a free loopback port. `close` also ends the unanswered requests. */
export async function startLoopbackServer(app: Express) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
