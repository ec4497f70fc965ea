import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './smtpMailer';

const MAIL_FROM = 'Wildland Fire <sign-in@example.com>';
const mail = {
  to: 'crew@example.com',
  subject: 'Code',
  text: 'It’s 123456',
  html: '<p>123456</p>',
};

async function startSmtpServer() {
  const receivedMails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === 'secret' ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, _session, callback) {
      receivedMails.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return { receivedMails, address: `127.0.0.1:${(listener.address() as AddressInfo).port}` };
}

test('delivers the text and HTML parts to the server at SMTP_URL', async () => {
  const { receivedMails, address } = await startSmtpServer();
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://app:secret@${address}`, MAIL_FROM });

  await mailer.sendMail(mail);

  expect(receivedMails).toMatchObject([
    { ...mail, to: { text: mail.to }, from: { value: [{ address: 'sign-in@example.com' }] } },
  ]);
});

test('rejects when the server refuses the credentials', async () => {
  const { address } = await startSmtpServer();
  const mailer = createSmtpMailer({ SMTP_URL: `smtp://app:wrong@${address}`, MAIL_FROM });

  await expect(mailer.sendMail(mail)).rejects.toThrow('Wrong password');
});
