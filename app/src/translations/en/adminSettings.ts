export const adminSettings = {
  policies: {
    saved: 'Policy applied to everyone',
    retention: 'Retention',
    retentionNote: 'A change of timer applies to messages sent after it.',
    capture: 'Screen capture',
    leaving: 'Outside the conversation',
    fields: {
      maxRetentionSeconds: 'Longest timer',
      forcedRetentionSeconds: 'Forced timer',
      allowOnDemandDelete: 'Admins can delete messages',
      screenshotBlock: 'Block screenshots',
      browsersAdminOnly: 'Limit browsers to the Admin tab',
      metadataMode: 'Metadata',
      notificationPreview: 'Message previews',
      allowExport: 'Sharing and saving files',
    },
    hints: {
      maxRetentionSeconds: 'No chat keeps messages longer, or turns its timer off.',
      forcedRetentionSeconds: 'Overrides every chat’s own choice.',
      allowOnDemandDelete: 'Only in chats that they belong to, and under their name.',
      screenshotBlock:
        'Android blocks capture, and an iPhone tells the sender. Browsers cannot block capture: they only show a watermark and print blank.',
      browsersAdminOnly:
        'Keeps chats and calls to the phone app. Turning it on revokes every browser that is signed in, yours included.',
      notificationPreview: 'Shows text in notifications and the Chats list.',
      allowExport:
        'Lets files go to other apps and the document system. While it is off, members can open only pictures, PDFs and text.',
    },
    modeHints: {
      standard: 'Read receipts and last seen are shown.',
      minimal: 'No read receipts or last seen.',
      none: 'As Minimal, and the server keeps no call history.',
    },
    warnings: {
      browsersOn: {
        title: 'Revoke every browser?',
        text: 'Every browser that is signed in is revoked and erases its messages, yours included. Anyone without a phone linked will need a fresh invite. Admins can sign in again in a browser, to the Admin tab only.',
        confirm: 'Revoke browsers',
      },
      browsersOff: {
        title: 'Allow chats in browsers?',
        text: 'Browsers cannot block screen capture. Every browser that is limited to the Admin tab is signed out, and then needs approval from a phone. If you have no phone linked, you will need a fresh invite from the server’s operator.',
        confirm: 'Allow browsers',
      },
      metadata: {
        title: 'Erase what this mode rules out?',
        text: 'The server erases the metadata that it may no longer keep. Switching back does not restore it.',
        confirm: 'Change and erase',
      },
    },
  },
  branding: {
    title: 'Branding',
    preview: 'Preview in light and dark',
    name: 'Workspace name',
    nameHint: 'Shown from the entry screen on, in emails and as the browser’s title.',
    chooseLogo: 'Choose a logo',
    removeLogo: 'Remove the logo',
    logoHint: 'A square PNG or JPEG of at most {{limit}} KB.',
    logoTooLarge: 'A logo can be at most {{limit}} KB.',
    color: 'Colour',
    colorHint: 'Its lighter and darker shades follow from it, and text stays readable.',
    colorRule: 'Enter six hex digits, such as #1D4ED8',
    colors: {
      rose: 'Rose',
      rust: 'Rust',
      green: 'Green',
      teal: 'Teal',
      blue: 'Blue',
      violet: 'Violet',
      slate: 'Slate',
    },
    sample: { link: 'Sign in', incoming: 'Ready to sign?', outgoing: 'On my way' },
    save: 'Save for everyone',
    saved: 'Branding applied to everyone',
  },
} as const;
