import { fetch } from 'undici';
import type { SentMail } from '../../dev/server/DevInbox';

/** The newest mail to `email` in the development inbox, with the secrets that it carries. */
export async function readLatestMail(server: { url: string }, email: string) {
  const mails = (await (await fetch(`${server.url}/dev/mail`)).json()) as SentMail[];
  const mail = mails.find(({ to }) => to === email);
  if (!mail) throw new Error(`No mail was sent to ${email}`);

  const findMatch = (pattern: RegExp) => pattern.exec(mail.text)?.[0] ?? '';
  return {
    ...mail,
    code: findMatch(/^\d{6}$/m),
    linkToken: findMatch(/(?<=token=)\S+/),
    phoneUrl: findMatch(/^wildlandfire:\S+/m),
    desktopUrl: findMatch(/^https?:\S+/m),
  };
}
