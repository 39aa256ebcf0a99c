import { createTransport } from 'nodemailer';

import type { Config } from '../config.ts';

/** Below the app's request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: mailFrom });
    },
  };
}
