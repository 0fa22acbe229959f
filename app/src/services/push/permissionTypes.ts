export interface NotificationPermission {
  /** The system would ask, but only after a tap, so the app has to offer it. */
  awaitsTap(): boolean;
  granted(): Promise<boolean>;
  /** For a button. Resolves to false when the member must find the browser's settings unaided. */
  request(): Promise<boolean>;
  /** Asks the first time that it is called on this device, where a prompt needs no tap. */
  askOnce(): void;
}
