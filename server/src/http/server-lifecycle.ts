import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Server } from 'node:net';

import { z } from 'zod';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Resolves with the port once `server` listens. For port 0, the operating system chooses it. */
export async function waitForPort(server: Server): Promise<number> {
  if (!server.listening) await once(server, 'listening');
  return z.object({ port: z.int() }).parse(server.address()).port;
}

/** Refuses new connections, and resolves when the requests in progress finish or time out. */
export async function closeServer(server: HttpServer): Promise<void> {
  const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  await once(server.close(), 'close');
  clearTimeout(timer);
}
