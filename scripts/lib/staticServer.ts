import {once} from 'node:events';
import express from 'express';
import {LOOPBACK_HOST} from '../../dev/emulators';
import type {ScriptContext} from './runScript';

/** Serves `directory` on loopback, with the range requests that audio seeking needs. */
export async function serveDirectory(
  context: ScriptContext,
  {directory, port, urlPath = '/'}: {directory: string; port: number; urlPath?: string},
): Promise<void> {
  const server = express().use(urlPath, express.static(directory)).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  context.addCleanup(() => server.close().closeAllConnections());
}
