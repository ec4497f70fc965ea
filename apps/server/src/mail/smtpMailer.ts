import { SECOND_MS } from '@wildland/core/time/durations';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from './mailer';

// Under the app's request timeout, so that a stalled mail server is not reported as lost signal.
const TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: config.MAIL_FROM });
    },
  };
}
