export const MESSAGE_ERRORS = {
  /** `details` is a `StaleDevices`. The client refreshes those people and sends again. */
  stale_devices: 409,
  /** A newer roster entry waits in the sender's mailbox. */
  stale_roster: 409,
  /** The message's timer is longer than the chat or the policy allows. */
  stale_retention: 409,
  retention_not_allowed: 409,
  /** A wall runs through the group chat. Its manager resolves that by removing someone. */
  chat_frozen: 403,
  /** The other person in a direct chat has no device that could receive the message. */
  recipient_has_no_device: 409,
  invalid_roster: 400,
  /** The chosen people do not all reach each other. */
  members_in_conflict: 403,
  /** The recipient has too much waiting from this sender. */
  mailbox_full: 429,
} as const;
