export interface MessagePreview {
  chatTitle: string | null;
  /** Null where the chat's title already names the sender. */
  senderName: string | null;
  text: string;
  attachmentName: string | null;
}

export interface MessageAlert {
  /** Null while the app is locked and cannot tell. A later alert replaces one for the same chat. */
  chatId: string | null;
  /** Null shows "New message". */
  preview: MessagePreview | null;
  expiresInMs: number | null;
  /** Replaces what was shown without a sound. */
  quiet: boolean;
}

/** The system's notifications, as far as messages use them. */
export interface Tray {
  /** False where nothing could withdraw an alert at its expiry once the app has stopped. */
  readonly expiresAlerts: boolean;
  show(alert: MessageAlert): Promise<void>;
  withdraw(chatId: string | null): Promise<void>;
  withdrawAll(): Promise<void>;
}
