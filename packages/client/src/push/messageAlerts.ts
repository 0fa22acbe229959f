/** Keeps one notification for each chat with unread messages, and nothing in it that is gone. */
import type { Engine, EngineEvent } from '../engineInterface.ts';
import type { Observable } from '../observable.ts';
import type { MessageView } from '../views.ts';
import type { MessagePreview, Tray } from './tray.ts';

export interface AlertOptions {
  engine: Engine;
  tray: Tray;
  /** The member's own privacy setting, and that the app is not locked. Policy is asked too. */
  previewsWanted: Observable<boolean>;
  /** Nothing is announced to a member who is looking at the app. */
  appInView: Observable<boolean>;
  reportFault(error: unknown): void;
}

type Allowance = 'nothing' | 'plain' | 'previews';

export class MessageAlerts {
  readonly #options: AlertOptions;
  /** For each chat, the announced messages that are still unread, oldest first. */
  readonly #announced = new Map<string, string[]>();
  /** Chats whose alert is out of date, and whether the new one makes a sound. */
  readonly #stale = new Map<string, boolean>();
  readonly #unsubscribes: (() => void)[];
  #shownAs: Allowance;
  #lastTurn = Promise.resolve();

  constructor(options: AlertOptions) {
    this.#options = options;
    const { engine, previewsWanted } = options;
    this.#shownAs = this.#allowance();
    // An earlier process may have left text that is no longer allowed.
    if (this.#shownAs !== 'previews') this.#inTurn(() => options.tray.withdrawAll());
    this.#unsubscribes = [
      engine.onEvent((event) => this.#follow(event)),
      engine.account.state.subscribe(() => this.#followAllowance()),
      previewsWanted.subscribe(() => this.#followAllowance()),
    ];
  }

  #allowance(): Allowance {
    const account = this.#options.engine.account.state.get();
    if (account.status !== 'active') return 'nothing';
    const allowed = account.policy.notificationPreview && this.#options.previewsWanted.get();
    return allowed ? 'previews' : 'plain';
  }

  stop(): void {
    for (const unsubscribe of this.#unsubscribes) unsubscribe();
    this.#withdrawAll();
  }

  #follow(event: EngineEvent): void {
    if (event.type !== 'unread' && event.type !== 'settled') return;
    const { chatId, key } = event;
    const keys = this.#announced.get(chatId) ?? [];
    if (event.type === 'unread') {
      if (this.#options.appInView.get()) return;
      keys.push(key);
      this.#announced.set(chatId, keys);
      this.#redraw(chatId, true);
    } else {
      const remaining = keys.filter((other) => other !== key);
      if (remaining.length > 0) this.#announced.set(chatId, remaining);
      else this.#announced.delete(chatId);
      if (remaining.length === 0 || keys.at(-1) === key) this.#redraw(chatId, false);
    }
  }

  #followAllowance(): void {
    const [before, now] = [this.#shownAs, this.#allowance()];
    this.#shownAs = now;
    if (now === before || now === 'previews' || before === 'nothing') return;
    const announced = now === 'plain' ? [...this.#announced] : [];
    this.#withdrawAll();
    for (const [chatId, keys] of announced) {
      this.#announced.set(chatId, keys);
      this.#redraw(chatId, false);
    }
  }

  #withdrawAll(): void {
    this.#announced.clear();
    this.#stale.clear();
    this.#inTurn(() => this.#options.tray.withdrawAll());
  }

  /** A burst of changes to one chat is drawn once. */
  #redraw(chatId: string, withSound: boolean): void {
    const queued = this.#stale.get(chatId);
    this.#stale.set(chatId, withSound || queued === true);
    if (queued === undefined) this.#inTurn(() => this.#draw(chatId));
  }

  async #draw(chatId: string): Promise<void> {
    const { engine, tray } = this.#options;
    const quiet = !this.#stale.get(chatId);
    this.#stale.delete(chatId);
    const key = this.#announced.get(chatId)?.at(-1);
    const message = key === undefined ? null : await engine.chats.message(key);
    if (!message) return tray.withdraw(chatId);

    const expiresInMs = message.expiresAt === null ? null : message.expiresAt - engine.now();
    if (expiresInMs !== null && expiresInMs <= 0) return tray.withdraw(chatId);
    const showsText =
      this.#allowance() === 'previews' && (expiresInMs === null || tray.expiresAlerts);
    await tray.show({
      chatId,
      preview: showsText ? this.#previewOf(message) : null,
      expiresInMs,
      quiet,
    });
  }

  #previewOf({ chatId, sender, content }: MessageView): MessagePreview | null {
    if (content.type !== 'text') return null;
    const chat = this.#options.engine.chats.list.get().find(({ id }) => id === chatId);
    const senderName = sender?.name ?? null;
    const inGroup = chat?.type === 'group';
    return {
      chatTitle: inGroup ? chat.title : senderName,
      senderName: inGroup ? senderName : null,
      text: content.text,
      attachmentName: content.attachment?.name ?? null,
    };
  }

  /** In order, so that a withdrawal never overtakes the alert that it withdraws. */
  #inTurn(work: () => Promise<void>): void {
    this.#lastTurn = this.#lastTurn.then(work).catch(this.#options.reportFault);
  }
}
