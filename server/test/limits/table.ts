/** Where each limit is tried. A limit that is in neither table fails `table.test.ts`. */
import type { Trials } from './trial.ts';
import { accountTrials } from './trials/accounts.ts';
import { adminTrials, importTrials, workspaceTrials } from './trials/admin.ts';
import { callTrials } from './trials/calls.ts';
import { fileTrials } from './trials/files.ts';
import { httpTrials } from './trials/http.ts';
import { messageTrials } from './trials/messages.ts';
import { socketTrials } from './trials/socket.ts';

/** Against a server process under a cap on memory. */
export const TRIALS: Trials = {
  ...httpTrials,
  ...accountTrials,
  ...adminTrials,
  ...importTrials,
  ...fileTrials,
  ...callTrials,
  ...socketTrials,
  ...messageTrials,
  ...workspaceTrials,
};

/**
 * By the test that has the scene for them. These run in the test's own process, whose heap and
 * time vitest.config.ts caps, or under Jest for the app.
 */
export const TRIED_IN: Record<string, string[]> = {
  'app/test/limits.test.ts': [
    'MAX_INLINE_IMAGE_BYTES',
    'MAX_INLINE_IMAGE_PIXELS',
    'MAX_VIEWED_IMAGE_PIXELS',
    'MAX_VIEWED_TEXT_BYTES',
  ],
  'packages/client/test/calls/scripted.test.ts': [
    'MAX_LINK_RESTARTS_PER_STAY',
    'MAX_SESSION_REPAIRS_PER_CALL',
    'MAX_WAITING_LINKS',
  ],
  'packages/client/test/largestGroup.test.ts': ['MAX_CHAT_MEMBERS', 'MAX_MESSAGE_CHARACTERS'],
  'packages/client/test/limits.test.ts': [
    'MAX_FILE_LABEL_CHARACTERS',
    'MAX_LINK_CANDIDATES',
    'MAX_LINK_GENERATION',
    'MAX_LINK_SIGNAL_LENGTH',
    'MAX_TITLE_CHARACTERS',
  ],
  'packages/client/test/lock/appLock.test.ts': [
    'MAX_APP_PASSCODE_CHARACTERS',
    'MAX_UNLOCK_ATTEMPTS',
    'MIN_APP_PASSCODE_CHARACTERS',
    'UNLOCK_ATTEMPTS_WITHOUT_WAIT',
  ],
  'packages/client/test/messaging.test.ts': ['MAX_MESSAGE_CHARACTERS'],
  'packages/client/test/restore.test.ts': ['ROSTER_LOG_ENTRIES'],
  'packages/crypto/test/chain.test.ts': ['MAX_CHAIN_ENTRIES'],
  'packages/crypto/test/limits.test.ts': ['MAX_FORGOTTEN_KEYS', 'MAX_PAST_CHAINS'],
  'packages/crypto/test/session.test.ts': [
    'MAX_PLAINTEXT_BYTES',
    'MAX_REMEMBERED_HANDSHAKES',
    'MAX_SESSIONS_PER_DEVICE',
    'MAX_SKIP',
    'MAX_SKIPPED_KEYS',
  ],
  'packages/protocol/test/files.test.ts': ['MAX_FILE_NAME_BYTES'],
  'server/test/accounts/devices.test.ts': ['MAX_DEVICES_PER_PERSON', 'MAX_UNCHAINED_DEVICES'],
  'server/test/accounts/mail.test.ts': ['MAX_INVITES_AWAITED'],
  'server/test/accounts/passcodes.test.ts': ['MAX_PASSCODE_ATTEMPTS', 'PASSCODE_MAIL_RATE'],
  'server/test/admin/groups.test.ts': ['MAX_PREVIEW_CHECKS'],
  'server/test/calls/bounds.test.ts': ['CALL_INVITE_RATE'],
  'server/test/care/recovery.test.ts': ['MAX_PEOPLE_PER_NOTE'],
  'server/test/cli/commands.test.ts': ['TRIAL_REQUEST_RATE'],
  'server/test/limits/parts.test.ts': [
    'MAX_COUNTED_CLIENTS',
    'MAX_QUEUED_WRITES',
    'MAX_RELAY_ALLOCATIONS',
    'MAX_RELAYED_PACKET_BYTES',
  ],
  'server/test/messaging/broadcasts.test.ts': ['BROADCAST_PAGE_PEOPLE'],
  'server/test/messaging/direct.test.ts': ['MAIL_WINDOW_ITEMS', 'MAX_REPAIR_ATTEMPTS'],
  'server/test/messaging/prekeys.test.ts': ['ONE_TIME_PREKEYS_PER_CLAIMANT'],
  'server/test/messaging/quota.test.ts': ['MAILBOX_AUDIT_BYTES', 'MAX_WAITING_BYTES_PER_SENDER'],
  'server/test/relay/embedded.test.ts': [
    'MAX_ALLOCATIONS_PER_PERSON',
    'MAX_RELAY_STRANGERS',
    'MAX_RELAYED_BYTES_PER_SECOND',
  ],
  'server/test/socket/lobby.test.ts': ['MAX_UNGREETED_SOCKETS'],
};
