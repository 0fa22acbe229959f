export const contacts = {
  search: 'Search contacts',
  empty: 'No colleagues yet',
  contact: 'Contact',
  message: 'Message',
  sharedGroups: 'Closed groups you share',
  unavailable: 'Not available',
  outOfReach: 'You can reach only active members who share a closed group with you.',
  safety: {
    title: 'Safety number',
    explanation:
      'Compare these digits with {{name}}, in person or on a line that you trust. If you both see the same number, nobody stands between you.',
    qr: 'The same digits as a QR code',
    verified: 'Verified',
    unverified: 'Not verified',
    changed: 'Changed',
    changedWarning: 'This number has changed since you last saw it.',
    mark: 'Mark as verified',
    clear: 'Clear verification',
  },
} as const;
