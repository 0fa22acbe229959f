import { createTransport } from 'nodemailer';
import type { Config } from '../config/config.ts';
import { isLoopback } from '../config/settings.ts';

const SMTP_TIMEOUT_MS = 15_000;

export interface Mail {
  to: string;
  /** The workspace's name, since members see no other. */
  fromName: string;
  subject: string;
  text: string;
  html: string;
  /** Travels inside the mail, so that opening it calls no server. The HTML names it `cid:logo`. */
  logo: { contentType: string; image: Uint8Array } | null;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and signs in without sending anything. */
  verify(): Promise<void>;
  close(): void;
}

/** Passcodes must not cross a network in the clear, unless the operator says so in the URL. */
export function requiresTls(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl);
  const stated = searchParams.get('requireTLS');
  return stated === null ? !isLoopback(hostname) : stated !== 'false';
}

function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    requireTLS: requiresTls(url),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ to, fromName, logo, ...content }) {
      await transport.sendMail({
        ...content,
        from: { name: fromName, address: from },
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
        attachments: logo
          ? [{ cid: 'logo', contentType: logo.contentType, content: Buffer.from(logo.image) }]
          : [],
      });
    },
    async verify() {
      await transport.verify();
    },
    close: () => transport.close(),
  };
}

/** On standard error, which leaves a command's own output fit for a program to read. */
const terminalMailer: Mailer = {
  async send({ to, subject, text }) {
    console.error(`\n--- Mail to ${to}: ${subject}\n${text}\n---`);
  },
  verify: () => Promise.resolve(),
  close: () => undefined,
};

/** Null when mail cannot be sent. Invites are then shown to the admin, and need a passkey. */
export function createMailer({ smtp, isLocal }: Config): Mailer | null {
  if (smtp) return smtpMailer(smtp);
  return isLocal ? terminalMailer : null;
}
