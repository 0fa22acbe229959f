export const contacts = {
  search: 'Search contacts',
  empty: 'No colleagues yet',
  setUp: 'Set up the workspace',
  contact: 'Contact',
  message: 'Message',
  sharedGroups: 'Closed groups you share',
  unavailable: 'Not available',
  outOfReach: 'You can reach only active members who share a closed group with you.',
  qr: {
    show: 'Show as QR code',
    label: 'The same digits as a QR code',
    hint: 'Both screens should show the same picture. This app does not scan it, but a camera app reads out the digits.',
  },
  safety: {
    title: 'Safety number',
    explanation:
      'Compare these digits with {{name}}, in person or on a line that you trust. If you both see the same number, nobody stands between you.',
    verified: 'Verified',
    unverified: 'Not verified',
    changed: 'Changed',
    changedWarning: 'This number has changed since you last saw it.',
    mark: 'Mark as verified',
    clear: 'Clear verification',
  },
} as const;
