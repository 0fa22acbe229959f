export const callNotifications = {
  incoming: 'Incoming call',
  ongoing: 'Encrypted call in progress',
  incomingChannel: 'Incoming calls',
  ongoingChannel: 'Calls in progress',
  accept: 'Accept',
  decline: 'Decline',
  end: 'End call',
} as const;
