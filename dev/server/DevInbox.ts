import type { Clock } from '@wildland/core/time/clock';
import type { Mail, Mailer } from '@wildland/server/mail/mailer';

export interface SentMail extends Mail {
  /** Milliseconds since the Unix epoch. */
  sentAt: number;
}

/** Keeps mail in memory instead of sending it. */
export class DevInbox implements Mailer {
  /** Newest first. */
  readonly mails: SentMail[] = [];

  constructor(private readonly clock: Clock) {}

  sendMail(mail: Mail): Promise<void> {
    this.mails.unshift({ ...mail, sentAt: this.clock.getTimeMs() });
    return Promise.resolve();
  }
}
