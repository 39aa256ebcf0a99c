import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

import { waitForPort } from '../../src/http/server-lifecycle.ts';

/** Starts an SMTP server that keeps what it receives, and stops it after the calling test file. */
export async function startTestInbox() {
  const latestMailByRecipient = new Map<string, ParsedMail>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) latestMailByRecipient.set(address, mail);
        callback();
      }, callback);
    },
  });
  const port = await waitForPort(server.listen(0, '127.0.0.1'));
  afterAll(() => new Promise<void>((resolve) => server.close(resolve)));

  function getLatestMail(recipient: string): ParsedMail {
    const mail = latestMailByRecipient.get(recipient);
    if (!mail) throw new Error(`No mail was sent to ${recipient}.`);
    return mail;
  }

  function getLatestLink(recipient: string): URL {
    return new URL(/^https?:\S+/m.exec(getLatestMail(recipient).text ?? '')?.[0] ?? '');
  }

  return { smtpUrl: `smtp://127.0.0.1:${port}`, getLatestMail, getLatestLink };
}
