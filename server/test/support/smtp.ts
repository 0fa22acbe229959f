/** A real SMTP server on loopback, which keeps what it is sent. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { Inbox } from './mail.ts';

export interface SmtpServer {
  /** Settings that make a server send its mail here. */
  env: { SMTP_URL: string; MAIL_FROM: string };
  mail: Inbox;
  received: ParsedMail[];
  /** Addresses to refuse, as a mail server does for a mailbox that does not exist. */
  unknownRecipients: Set<string>;
  close(): Promise<void>;
}

export async function startSmtpServer(): Promise<SmtpServer> {
  const mail = new Inbox();
  const received: ParsedMail[] = [];
  const unknownRecipients = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(unknownRecipients.has(address) ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const parsed = await simpleParser(stream, { keepCidLinks: true });
      received.push(parsed);
      await mail.send({
        to: envelope.rcptTo[0]!.address,
        fromName: parsed.from!.value[0]!.name,
        subject: parsed.subject!,
        text: parsed.text!,
        html: parsed.html || '',
        logo: null,
      });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    env: {
      SMTP_URL: `smtp://bulkhead:p%40ss%20word@127.0.0.1:${port}`,
      MAIL_FROM: 'chat@example.com',
    },
    mail,
    received,
    unknownRecipients,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
