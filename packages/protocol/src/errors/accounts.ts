export const ACCOUNT_ERRORS = {
  /** Unknown, used, withdrawn or expired: the reply does not say which. */
  invite_not_valid: 400,
  /** Wrong, used or expired, or the email has no account: the reply does not say which. */
  passcode_not_valid: 400,
  passkey_not_valid: 400,
  /** To open an admin-only browser, or to limit browsers while no admin has one or a phone. */
  passkey_required: 403,
  /** The server cannot send mail, so only passkeys work. */
  passcode_unavailable: 400,
  /** The challenge is spent or expired, or the device's signature does not cover it. */
  challenge_not_valid: 400,
  invalid_chain_entry: 400,
  /** The chain has grown since the entry was signed. List the devices and sign again. */
  stale_chain: 409,
  /** A chat change waits beyond the approver's cursor. Catch up and build the handover again. */
  stale_mailbox: 409,
  /** The account has no device left that could approve this one. */
  invite_required: 409,
  /** These keys belong to another account or an earlier identity. Make new ones. */
  device_keys_used: 409,
  too_many_devices: 409,
  too_many_passkeys: 409,
  /** Without it the member could not sign in again. */
  last_passkey: 409,
  /** The device waits for approval and may do nothing else. */
  approval_required: 403,
  /** The workspace keeps browsers to the Admin tab. */
  browser_not_allowed: 403,
  workspace_code_taken: 409,
  /** The request did not come over TLS, directly or through a declared proxy. */
  tls_required: 403,
} as const;
