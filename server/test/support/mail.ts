import { EventEmitter, once } from 'node:events';
import { PASSCODE_DIGITS } from '@bulkhead/protocol/limits/accounts';
import type { Mail, Mailer } from '../../src/mail/mailer.ts';

const WAIT_MS = 30_000;

export const passcodeIn = (text: string): string | undefined =>
  text.match(new RegExp(`^(\\d{${PASSCODE_DIGITS}})\\r?$`, 'm'))?.[1];

export const inviteIn = (text: string): string | undefined => text.match(/invite=([\w-]+)/)?.[1];

/** Keeps the mail that a test server sends. */
export class Inbox implements Mailer {
  readonly all: Mail[] = [];
  readonly #read = new Set<Mail>();
  readonly #arrivals = new EventEmitter().setMaxListeners(0);

  async send(mail: Mail): Promise<void> {
    this.all.push(mail);
    this.#arrivals.emit('mail');
  }

  async verify(): Promise<void> {}

  close(): void {}

  /** Each waits for the oldest such mail to that address that has not been returned yet. */
  passcode = (to: string): Promise<string> => this.#next(to, passcodeIn);
  invite = (to: string): Promise<string> => this.#next(to, inviteIn);

  discardUnread(): void {
    for (const mail of this.all) this.#read.add(mail);
  }

  async #next(to: string, extract: (text: string) => string | undefined): Promise<string> {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const mail = this.all.find(
        (each) => each.to === to && !this.#read.has(each) && extract(each.text),
      );
      if (mail) {
        this.#read.add(mail);
        return extract(mail.text)!;
      }
      await once(this.#arrivals, 'mail', { signal });
    }
  }
}
