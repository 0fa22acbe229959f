import type { SendFailure } from '@bulkhead/client';

const TRY_AGAIN = 'Something changed meanwhile. Try again.';

/** A code without an entry gets `unknown`. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  insecure_address: 'A server address must start with https://',
  untrusted_keys: 'Someone’s keys have changed or could not be checked.',
  upload_failed: 'The file could not be uploaded.',
  store_failure: 'This device’s storage could not be used. Free some space, then try again.',

  invalid_request: 'The server could not accept that. Check what you entered.',
  unsupported_version: 'This app is too old for the server. Update it.',
  unauthenticated: 'You were signed out. Sign in again.',
  forbidden: 'That is not available to you.',
  account_suspended: 'Your account is suspended. Contact your admin.',
  account_removed: 'Your account was removed, and its data was erased from this device.',
  device_revoked: 'This device was unlinked from your account, and its data was erased.',
  not_found: 'That could not be found.',
  workspace_full:
    'This workspace holds as many people, groups, memberships or separations as it can.',
  too_large: 'That is too large to send.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  internal: 'The server had a problem. Try again.',
  unavailable: 'The server is not available just now. Try again shortly.',
  tls_required: 'This server accepts only https:// connections.',
  storage_full: 'The server has no space left. Tell your admin.',

  invite_not_valid: 'Invite not valid',
  passcode_not_valid: 'That passcode is wrong or has expired.',
  passkey_not_valid: 'That passkey was not accepted.',
  passkey_required:
    'An admin’s browser needs a passkey here. Add one in Settings, under your name, on a device where you are signed in.',
  passcode_unavailable: 'This server cannot send email. Use a passkey.',
  challenge_not_valid: 'That took too long. Try again.',
  stale_chain: TRY_AGAIN,
  stale_mailbox: TRY_AGAIN,
  invite_required:
    'Your account has no device that could approve this one. Ask your admin for a new invite.',
  too_many_devices: 'You have as many devices as are allowed. Unlink one first.',
  last_passkey: 'This is your only way to sign in. Add another passkey first.',
  too_many_passkeys: 'You have as many passkeys as are allowed.',
  approval_required: 'Approve this device from one that is already signed in.',
  browser_not_allowed: 'Your organisation allows chats and calls only in the phone app.',
  workspace_code_taken: 'That workspace code is taken.',

  stale_devices: TRY_AGAIN,
  stale_roster: 'The group changed meanwhile. Try again.',
  stale_retention: 'The timer changed meanwhile. Try again.',
  retention_not_allowed: 'Your organisation does not allow that timer.',
  chat_frozen: 'This chat is paused, because not everyone in it shares a closed group.',
  recipient_has_no_device: 'They have no device that could receive it.',
  members_in_conflict: 'Some of these people do not share a closed group with each other.',
  mailbox_full: 'They have too many of your messages waiting. Try again later.',

  stale_preview: 'Someone else changed the workspace meanwhile. Review your change again.',
  last_admin: 'A workspace needs at least one active admin.',
  already_a_member: 'That person is already a member.',
  wrong_member_status: 'That member’s status has changed. Reload and try again.',
  group_name_taken: 'Another group has that name.',
  in_separated_groups: 'Nobody may be in two groups that are kept apart.',
  too_many_groups: 'That person is in as many groups as are allowed.',
  not_in_group: 'A broadcaster must belong to the group.',
  forced_exceeds_maximum: 'The forced timer cannot be longer than the maximum.',
  invalid_logo: 'Use a PNG or JPEG of at most 2,048 pixels a side.',

  call_full: 'The call is full.',
  already_in_call: 'You are already in a call.',
  answered_elsewhere: 'Answered on another device.',

  file_too_large: 'File exceeds 100 MB',
  quota_exceeded:
    'Your files on the server have reached their limit. Delete some, or ask your admin.',
  attachment_gone: 'The upload has lapsed. Try again.',
  file_damaged: 'The file is damaged, or is not the one that was sent.',
  export_blocked: 'Your organisation does not allow files to leave the app.',
  no_document_system: 'No document system is connected.',
  internal_address: 'A hosted server reaches only public addresses.',
  secret_required: 'Enter the secret again for this address.',
  export_failed: 'Export failed',
} as const satisfies Partial<
  Record<SendFailure | 'unknown' | 'insecure_address' | 'store_failure', string>
>;
