export const conversation = {
  encrypted: 'End-to-end encrypted',
  intro:
    'Messages are end-to-end encrypted. Nobody outside this chat can read them, not even your admin.',
  channel: 'Broadcast channel',
  online: 'Online',
  lastSeen: 'Last seen {{when}}',
  toLatest: 'Go to the latest message',
  composer: {
    label: 'Message',
    send: 'Send',
    count: '{{length, number}} / {{limit, number}}',
    replyingTo: 'Replying to {{name}}',
    cancelReply: 'Cancel reply',
  },
  message: {
    deleted: 'Message deleted',
    deletedBy: 'By admin {{name}}',
    undecryptable: 'Waiting for this message to be sent again',
    quoteGone: 'Original message not available',
    options: 'Message options',
    reply: 'Reply',
    copy: 'Copy',
    discard: 'Discard',
    delete: 'Delete for everyone',
    deleteTitle: 'Delete for everyone?',
    deleteText: 'Everyone in the chat will see “Message deleted” in its place.',
    deleteAsAdminText:
      'Everyone in the chat will see that you deleted it, and the audit log records it.',
    deleteConfirm: 'Delete',
    failed: 'Not sent. {{reason}}',
    sentTo: 'To {{groups}}',
    progress: 'Sending to {{done, number}} of {{total, number}}',
    disappearsIn: 'Disappears in {{left}}',
    hoursLeft: '{{count}} h',
    daysLeft: '{{count}} d',
  },
  state: {
    sending: 'Sending',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Failed',
  },
  undelivered: {
    expired: 'Expired before it reached {{names}}',
    no_reach: 'Not delivered to {{names}}: you no longer share a closed group',
    no_device: 'Not delivered to {{names}}: no device to receive it',
  },
  readOnly: {
    no_reach: 'You no longer share a closed group, so this chat is read-only.',
    conflict:
      'This chat is paused: not everyone in it shares a closed group. A manager can resume it by removing someone.',
    person_removed: 'This person is no longer in the workspace.',
    left: 'You are no longer a member of this group.',
    broadcast: 'This is a broadcast channel. Replies are off.',
    roster_refused:
      'This chat is paused, because its member list could not be verified. Ask a group manager to remove you and add you again.',
    rejoined:
      'You were added back by someone who was not a manager when you left. Check the members before you write.',
    checkMembers: 'Check members',
    manage: 'Manage members',
  },
  trust: {
    keyChanged:
      'Your safety number with {{name}} has changed. They may have a new device, or it may not be them.',
    sendsHeld:
      'Your safety number with {{name}} has changed since you verified it. Your messages wait until you accept.',
    devicesRefused:
      'The server offered a device for {{name}} that they did not approve. It gets nothing. Tell your admin.',
    awaitingReturn: '{{name}} started afresh on a new device and is out of this group.',
    verify: 'Verify',
    accept: 'Accept',
    addBack: 'Add back',
  },
  notice: {
    you: 'you',
    created: '{{by}} created the group',
    added: '{{by}} added {{people}}',
    removed: {
      manager: '{{by}} removed {{people}}',
      left: '{{people}} left',
      wall: '{{people}} left because closed groups changed',
      removed: '{{people}} left the workspace',
      identity_reset: '{{people}} left after starting afresh on a new device',
    },
    promoted: '{{people}} can now manage the group',
    renamed: '{{by}} named the group “{{title}}”',
    timerSet: '{{by}} set messages to disappear after {{duration}}',
    timerOff: '{{by}} turned off disappearing messages',
    keyChanged: 'Your safety number with {{people}} changed',
    captured: '{{by}} captured the screen',
    refused: {
      roster: 'A change of members could not be verified and was refused',
      message: 'A message could not be verified and was refused',
    },
    call: 'Voice call',
  },
} as const;
