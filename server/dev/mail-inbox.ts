import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { Worker } from 'node:worker_threads';

import { waitForPort } from '../src/http/server-lifecycle.ts';

const HOST = '127.0.0.1';
const READY_LINE_PREFIX = 'MailDev SMTP Server running';

/** maildev treats port 0 as unset, so the ports are chosen before it starts. */
async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, HOST));
  const ports = await Promise.all(servers.map(waitForPort));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/**
 * Starts maildev in a worker thread, where it ends with this process and receives no signals: its
 * SIGTERM handler would exit before a scratch database is dropped.
 */
export async function startMailInbox(): Promise<{ smtpUrl: string; inboxUrl: string }> {
  const [smtpPort, webPort] = await findFreePorts(2);
  const worker = new Worker(new URL(import.meta.resolve('maildev/bin/maildev')), {
    argv: ['--ip', HOST, '--smtp', smtpPort, '--web-ip', HOST, '--web', webPort],
    execArgv: [],
    stdout: true,
  });

  await new Promise<void>((resolve, reject) => {
    worker.once('error', reject);
    createInterface(worker.stdout).on('line', (line) => {
      if (line.startsWith(READY_LINE_PREFIX)) resolve();
    });
  });
  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}?ignoreTLS=true`,
    inboxUrl: `http://${HOST}:${webPort}`,
  };
}
